import type { Locator } from "@playwright/test";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const tapTwice = async (target: Locator) => {
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  await target.page().mouse.dblclick(x, y, { delay: 30 });
};

test("a double tap answers one question", async ({ app, page }) => {
  await app.start({ "a.txt": "a" });
  await app.run("a.txt", "Lock");
  await app.run("a.txt", "Force Delete");
  await tapTwice(app.button("Delete Permanently"));
  const second = page.getByRole("dialog", { name: "File is locked" });
  await second.getByRole("button", { name: "Cancel" }).click();
  expect(await app.list()).toEqual(["a.txt"]);
});

test("a double tap opens one folder, and restores one item", async ({
  app,
  page,
}) => {
  await app.start({ "X/Y/a.txt": "a", "b.txt": "b", "c.txt": "c" });
  await app.run(["b.txt", "c.txt"], "Delete");
  await tapTwice(app.row("X"));
  await app.row("Y").click({ trial: true });

  await app.goTo("Trash");
  await tapTwice(page.getByRole("button", { name: /^Restore .\.txt/ }).first());
  await page
    .getByRole("button", { name: /^Restore .\.txt/ })
    .first()
    .click({ trial: true });
  await expect(page.getByText(/^Restored/)).toBeVisible();
  expect(await app.list()).toHaveLength(2);
});
