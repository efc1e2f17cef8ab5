import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const findViolations = async (axe: AxeBuilder) => {
  const { violations } = await axe.analyze();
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
    // The other mode is for frames, and opens a second page for each run.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    // The themes differ only in colour.
    if (colorScheme === "dark")
      axe.withRules(["color-contrast", "link-in-text-block"]);
    await expect
      .poll(() => findViolations(axe), {
        message: `axe, ${colorScheme}`,
        timeout: 60_000,
      })
      .toEqual([]);
  }
};
