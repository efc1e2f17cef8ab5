import { test as base, expect } from "@playwright/test";
import { type App, drive } from "./driver";

/** A journey also fails if the page throws. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await use(drive(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
