import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const findViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
    ),
  );
};

/** Runs axe in both themes. It tries again while something is still fading in. */
export const expectAccessible = async (page: Page) => {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    await expect
      .poll(() => findViolations(page), {
        message: `axe, ${colorScheme}`,
        timeout: 60_000,
      })
      .toEqual([]);
  }
};
