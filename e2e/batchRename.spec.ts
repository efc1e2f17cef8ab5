import { expect, test } from "./support/test";

const FILES = { "a.txt": "first", "b.txt": "second", "c.txt": "third" };

test("acceptance 3: numbering shows in the preview, and Apply renames all three", async ({
  app,
  page,
}) => {
  await app.start(FILES);
  await app.run(Object.keys(FILES), "Batch Rename");
  await page.getByRole("button", { name: "Replace Text" }).click();
  await app.button("Add Numbering").click();
  await app.field("Start").fill("1");
  await app.field("Pad width").fill("3");

  await expect(page.getByTestId("rename-row")).toHaveText([
    /a\.txt.*a_001\.txt/,
    /b\.txt.*b_002\.txt/,
    /c\.txt.*c_003\.txt/,
  ]);
  await app.expectAccessible();
  await app.button("Apply").click();

  await expect.poll(app.list).toEqual(["a_001.txt", "b_002.txt", "c_003.txt"]);
  expect(await app.readText("b_002.txt")).toBe("second");
  await app.button("Undo").click();
  await expect.poll(app.list).toEqual(Object.keys(FILES));
});

test("acceptance 4: two equal names are both red, and Apply is disabled; a name that hides only warns", async ({
  app,
  page,
}) => {
  await app.start(FILES);
  await app.run(Object.keys(FILES), "Batch Rename");
  await app.field("Find").fill("b");
  await app.field("Replace with").fill("a");

  const redRows = () =>
    page.getByTestId("rename-row").evaluateAll((rows) =>
      rows.map((row) => {
        const [red, green] =
          getComputedStyle(row).backgroundColor.match(/\d+/g) ?? [];
        return Number(red) > Number(green);
      }),
    );
  await expect.poll(redRows).toEqual([true, true, false]);
  await expect(app.button("Apply")).toBeDisabled();
  await app.expectAccessible();

  await app.field("Replace with").fill(".z");
  await expect(
    page.getByTestId("rename-row").filter({ hasText: "will hide it" }),
  ).toHaveText([/\.z\.txt/]);
  await expect(app.button("Apply")).toBeEnabled();
});
