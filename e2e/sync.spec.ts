import type { Page } from "@playwright/test";
import { drive } from "./support/driver";
import { expect, test } from "./support/test";

const SETTINGS_FILE = "Cloud/right-click-settings.json";

const turnSyncOn = async (page: Page) => {
  const app = drive(page);
  await app.goTo("Settings");
  await page.getByRole("switch", { name: "Sync through a folder" }).click();
  for (const name of ["Workspace", "Cloud", "Use This Folder"]) {
    await page.getByRole("dialog").getByRole("button", { name }).click();
  }
  await expect(page.getByText("Last synced")).toBeVisible();
};

test("an edited script reaches a second device, which asks before its first run", async ({
  app,
  page,
  browser,
}) => {
  await app.start({ "Cloud/": "" });
  await turnSyncOn(page);
  await app.expectAccessible();
  await app.button("Scripts").click();
  await page.getByRole("button", { name: /^Count Lines and Words/ }).click();
  await page.getByLabel("Script", { exact: true }).fill("echo from afar");
  await app.button("Save").click();
  // For an instant, as it is replaced, the file is not there.
  await expect(async () =>
    expect(await app.readText(SETTINGS_FILE)).toContain("echo from afar"),
  ).toPass();

  const otherPage = await (await browser.newContext()).newPage();
  const other = drive(otherPage);
  await other.start({ [SETTINGS_FILE]: await app.readText(SETTINGS_FILE) });
  await turnSyncOn(otherPage);
  await other.button("Back").click();

  await other.run(null, "Count Lines and Words");
  await expect(otherPage.getByRole("dialog")).toContainText(
    /changed by sync.*echo from afar/,
  );
  await other.button("Run").click();
  await otherPage.getByRole("main").getByText("Exit code 0").waitFor();
  await other.button("Close").click();
  await other.run(null, "Count Lines and Words");
  await expect(otherPage.getByTestId("code")).toHaveText("from afar");
  await expect(
    otherPage.getByRole("main").getByText("Exit code 0"),
  ).toBeVisible();
  await otherPage.context().close();
});

test("a failed sync shows in the Browser", async ({ app, page }) => {
  await app.start({ "Cloud/": "" });
  await turnSyncOn(page);
  await app.start({ [SETTINGS_FILE]: "{" });
  const notice = page.getByText(/Nothing was synced.*is damaged/);
  await expect(notice).toBeVisible();
  await app.button("Dismiss").click();
  await expect(notice).toBeHidden();
});
