import { expect, test } from "./support/test";

test("deleted items can be undone, restored after a restart, and emptied", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "a", "b.txt": "b", "X/c.txt": "c" });
  await app.run("a.txt", "Delete");
  await app.button("Undo").click();
  await expect(page.getByText("Undone")).toBeVisible();
  expect(await app.readText("a.txt")).toBe("a");

  await app.run(["a.txt", "b.txt", "X"], "Delete");
  await expect(page.getByText("Moved 3 items to the trash")).toBeVisible();
  expect(await app.list()).toEqual([]);

  await page.reload();
  await app.goTo("Trash");
  await expect(page.getByText("3 items")).toBeVisible();
  await app.expectAccessible();
  await app.button("Restore X").click();
  await expect(page.getByText("Restored “X”")).toBeVisible();
  expect(await app.readText("X/c.txt")).toBe("c");

  await app.button("Empty Trash").click();
  await app.button("Delete Permanently").click();
  await expect(page.getByText("The trash is empty")).toBeVisible();
  await expect.poll(() => app.list(".right-click-trash")).toEqual([]);
});
