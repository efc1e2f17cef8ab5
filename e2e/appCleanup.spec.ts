import { expect, test } from "./support/test";

test("Uninstall lists every linked path, then deletes those and no others", async ({
  app,
  page,
}) => {
  const dialog = page.getByRole("dialog");
  await app.start({
    "Notes/.cache/a": "x".repeat(1500),
    "notes.log": "12345",
    "keep.txt": "mine",
  });
  await app.run(null, "App Cleanup");
  await expect(page.getByText("one app can’t remove another")).toBeVisible();

  await app.button("Link an App").click();
  await page.getByLabel("Name", { exact: true }).fill("Notes");
  await app.button("Add Folder").click();
  await dialog.getByRole("button", { name: "Workspace" }).click();
  await dialog.getByRole("button", { name: "Notes" }).click();
  await app.button("Use This Folder").click();
  await app.button("Add Files").click();
  await dialog.getByRole("button", { name: "Workspace" }).click();
  await dialog.getByRole("checkbox", { name: "notes.log" }).click();
  await app.button("Choose (1)").click();
  await app.expectAccessible();
  await app.button("Save").click();

  await expect(page.getByText("1,505 bytes")).toBeVisible();
  await app.expectAccessible();
  await app.button("Uninstall Notes").click();
  await expect(dialog).toContainText("Workspace/Notes (1.5 kB)");
  await expect(dialog).toContainText("Workspace/notes.log (5 B)");
  await app.button("Delete").click();

  await expect(page.getByText("No linked apps")).toBeVisible();
  expect(await app.list()).toEqual(["keep.txt"]);
});
