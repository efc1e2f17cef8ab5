import { readdirSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { inProject } from "../../scripts/paths";

/** Cuts the connection when the app has fetched all of its workbench. */
export const goOfflineOnceLoaded = async (page: Page) => {
  const countFetched = () =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => name.endsWith(".txt")).length;
  await expect
    .poll(() => page.evaluate(countFetched))
    .toBeGreaterThanOrEqual(
      readdirSync(inProject("app/src/workbench/dist")).length,
    );
  await page.context().setOffline(true);
};
