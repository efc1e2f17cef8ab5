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

test("a lock that release 1.0.0 stored holds, also after the next one is saved", async ({
  app,
  page,
}) => {
  await page.goto("/health");
  await page.evaluate(() => {
    const data = { "/workspace/a.txt": { locked: true, iconId: null } };
    localStorage.setItem(
      "rightclick.marks",
      JSON.stringify({ version: 1, data }),
    );
  });
  await app.start({ "a.txt": "a", "b.txt": "b" });
  await app.run("b.txt", "Lock");
  await expect(app.row("b.txt")).toHaveAccessibleName(/locked/i);
  await page.reload();
  for (const name of ["a.txt", "b.txt"])
    await expect(app.row(name)).toHaveAccessibleName(/locked/i);
});
