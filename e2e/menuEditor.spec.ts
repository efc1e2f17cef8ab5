import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test.beforeEach(async ({ app }) => {
  await app.start({ "a.txt": "alpha", "scan.pdf": "" });
  await app.goTo("Menu Editor");
});

test("acceptance 9: the menu follows its editor", async ({ app, page }) => {
  await page.getByRole("switch", { name: "Enable Copy Path" }).click();
  const pin = page.getByRole("checkbox", { name: "Pin Cut" });
  await pin.click();
  await expect(pin).toBeChecked();
  await page.reload();

  await app.longPress("scan.pdf");
  await expect(app.menu.getByRole("menuitem").first()).toHaveAccessibleName(
    "Cut",
  );
  await app.button("File").click();
  await expect(app.menuItem("Properties")).toBeVisible();
  await expect(app.menuItem("Copy Path")).toBeHidden();
});

test("an item is dragged, renamed and regrouped", async ({ app, page }) => {
  const handleOf = (name: string) => centreOf(page.getByTestId(`drag ${name}`));
  await page.getByTestId("drag Paste").scrollIntoViewIfNeeded();
  const [from, to] = [await handleOf("Copy"), await handleOf("Cut")];
  await touch(page, [from], (moveTo) =>
    // The row follows the finger from the frame after it is picked up.
    expect(async () => {
      for (const lead of [8, 12]) await moveTo({ x: to.x, y: to.y - lead });
      expect((await handleOf("Cut")).y).toBeGreaterThan(to.y + 20);
    }).toPass({ timeout: 20_000 }),
  );
  await app.button("Edit Duplicate").click();
  await app.field("Label").fill("Clone");
  await page.getByRole("radio", { name: "Privacy" }).click();
  await app.button("Save").click();
  await app.button("Back").click();

  await app.longPress("a.txt");
  await expect(app.menu.getByRole("menuitem").first()).toHaveAccessibleName(
    "Copy",
  );
  await expect(app.menuItem("Clone")).toBeHidden();
  await app.menu.getByRole("button", { name: "Privacy" }).click();
  await expect(app.menuItem("Clone")).toBeVisible();
});

test("with everything off, the menu leads to its editor", async ({
  app,
  page,
}) => {
  await page.getByRole("switch", { name: "All actions" }).click();
  await app.button("Back").click();
  await app.longPress("a.txt");
  await app.button("All actions disabled – open Menu Editor").click();
  await app.button("Reset").click();
  await expect(page.getByRole("switch", { name: "All actions" })).toBeChecked();
});
