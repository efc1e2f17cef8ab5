import { expect, test } from "./support/test";

test("matches from subfolders follow the sort, and Back returns to them", async ({
  app,
  page,
}) => {
  await app.start({
    "note c.txt": "c",
    "X/note a.txt": "a",
    "X/notes/inside.txt": "",
    "Y/note b.txt": "b",
  });
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("note");
  const order = ["notes", "note a.txt", "note b.txt", "note c.txt"];
  const tops = () =>
    Promise.all(
      order.map(async (name) => (await app.row(name).boundingBox())?.y ?? NaN),
    );
  await expect
    .poll(async () =>
      (await tops()).every((top, at, all) => at === 0 || top > all[at - 1]),
    )
    .toBe(true);

  await app.open("notes");
  await app.row("inside.txt").waitFor();
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("note");
  await expect(app.row("note b.txt")).toBeVisible();
});
