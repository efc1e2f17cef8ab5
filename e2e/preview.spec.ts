import { expect, test } from "./support/test";

test("a tap shows text as it was saved, and never shows other bytes as text", async ({
  app,
  page,
}) => {
  await app.start({
    "notepad.txt": Buffer.from("\ufeffaño nuevo", "utf16le"),
    "long.log": `x${"é".repeat(200_000)}`,
    "data.bin": Buffer.from([1, 0, 2, 0]),
  });
  const shownByFile = {
    "notepad.txt": "año nuevo",
    "long.log": "Only the first 250 kB is shown.",
    "data.bin": "No preview",
  };
  for (const [name, shown] of Object.entries(shownByFile)) {
    await app.open(name);
    await expect(page.getByText(shown)).toBeVisible();
    await app.button("Back").click();
  }
});

test("a preview follows its file, and closes when that is deleted", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "alpha" });
  await app.open("a.txt");
  await app.button("Actions").click();
  await app.menuItem("Rename").click();
  await expect(app.field("Name")).toBeFocused();
  await page.keyboard.type("beta\n");
  await expect(page.getByRole("heading", { name: "beta.txt" })).toBeVisible();

  await app.button("Actions").click();
  await app.menuItem("Delete").click();
  await expect(page.getByText("No files yet")).toBeVisible();
});
