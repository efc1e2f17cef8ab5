import { expect, test } from "./support/test";

test("acceptance 5: a locked file refuses to be deleted", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "alpha" });
  await app.run("a.txt", "Lock");
  await expect(app.row("a.txt")).toHaveAccessibleName(/locked$/);

  await page.reload();
  await app.run("a.txt", "Delete");
  await expect(page.getByText("File is locked")).toBeVisible();
  await expect(app.row("a.txt")).toBeVisible();
  expect(await app.readText("a.txt")).toBe("alpha");
});
