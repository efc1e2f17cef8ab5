import { expect, test } from "./support/test";

test("acceptance 2: cut and paste moves a file", async ({ app }) => {
  await app.start({ "X/a.txt": "alpha", "Y/": "" });
  await app.open("X");
  await app.run("a.txt", "Cut");
  await app.button("Up one folder").click();
  await app.open("Y");
  await app.button("Paste").click();

  await expect(app.row("a.txt")).toBeVisible();
  await expect(app.button("Paste")).toBeHidden();
  expect(await app.readText("Y/a.txt")).toBe("alpha");
  expect(await app.list("X")).toEqual([]);
});
