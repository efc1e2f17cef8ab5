import { readdirSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { inProject } from "../../scripts/paths";

/** Tells the app what a browser does on installing it, and waits for its tools. */
export const install = async (page: Page) => {
  await page.evaluate(() => dispatchEvent(new Event("appinstalled")));
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await (await caches.open("tools")).keys()).length,
      ),
    )
    .toBeGreaterThanOrEqual(
      readdirSync(inProject("app/src/workbench/dist")).length,
    );
};

export const goOfflineOnceLoaded = async (page: Page) => {
  await install(page);
  await page.context().setOffline(true);
};

export const untilControlled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);
