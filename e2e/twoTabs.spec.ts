import { drive } from "./support/driver";
import { expect, test } from "./support/test";

test("a second tab sees the first one's locks and changes", async ({
  app,
  context,
}) => {
  await app.start({ "a.txt": "a", "b.txt": "b" });
  const secondTab = await context.newPage();
  const second = drive(secondTab);
  await second.start();

  await app.run("a.txt", "Lock");
  await app.run("b.txt", "Delete");
  await expect(second.row("b.txt")).toBeHidden();
  await second.run("a.txt", "Delete");
  await expect(secondTab.getByText("File is locked: “a.txt”")).toBeVisible();
  expect(await app.list()).toEqual(["a.txt"]);
});
