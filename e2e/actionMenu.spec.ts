import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test.beforeEach(({ app }) =>
  app.start({ "a.txt": "alpha", "b.txt": "beta", "Folder/": "" }),
);

test("the menu offers what fits the whole selection", async ({ app, page }) => {
  await app.longPress("a.txt");
  await expect(app.menuItem("Rename")).toBeVisible();
  await expect(app.menuItem("New File")).toBeHidden();
  await page.goBack();
  await expect(app.menu).toBeHidden();

  await app.longPress(null);
  await expect(app.menuItem("New File")).toBeVisible();
  await expect(app.menuItem("Delete")).toBeHidden();
  await app.button("Close").click();

  await app.longPress(["a.txt", "Folder"]);
  await expect(app.menu.getByRole("heading")).toHaveText("2 items");
  await expect(app.menuItem("Cut")).toBeVisible();
  await expect(app.menuItem("Download")).toBeHidden();
});

test("every group stays in sight on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.button("Show as grid").click();
  await app.button("Actions for a.txt").click();
  await expect(app.menuItem("Cut")).toBeInViewport();
  await expect(app.button("Privacy")).toBeInViewport({ ratio: 1 });
  await app.button("Privacy").click();
  await expect(app.menuItem("Lock")).toBeVisible();
  await expect(app.menuItem("Cut")).toBeHidden();
});

test("the fallback trigger is a two-finger tap, or a shake", async ({
  app,
  page,
  context,
}) => {
  /** On a busy machine a tap can last too long, or a shake come too early. */
  const expectMenuFor = (name: string, gesture: () => Promise<void>) =>
    expect(async () => {
      if (!(await app.menu.isVisible())) await gesture();
      await expect(app.menu.getByRole("heading")).toHaveText(name, {
        timeout: 5000,
      });
    }).toPass({ timeout: 40_000 });

  const { x, y } = await centreOf(app.row("b.txt"));
  await expectMenuFor("b.txt", () =>
    touch(page, [
      { x: x - 30, y },
      { x: x + 30, y },
    ]),
  );
  await app.button("Close").click();

  await context.grantPermissions(["accelerometer", "gyroscope"]);
  await app.goTo("Settings");
  await page.getByRole("radio", { name: "Shake" }).click();
  await expect(page.getByRole("radio", { name: "Shake" })).toBeChecked();
  await app.button("Back").click();
  await expectMenuFor("Workspace", () =>
    page.evaluate(() => {
      for (const x of [30, 0, -30, 0, 30])
        dispatchEvent(
          new DeviceMotionEvent("devicemotion", {
            accelerationIncludingGravity: { x, y: 0, z: 9.8 },
          }),
        );
    }),
  );
});

test.describe("with a mouse and a keyboard", () => {
  test.use({ viewport: { width: 1280, height: 1000 } });

  test("the menu opens at the pointer, and typing filters it", async ({
    app,
    page,
  }) => {
    const pointer = await centreOf(app.row("a.txt"));
    await page.mouse.click(pointer.x, pointer.y, { button: "right" });
    await expect(app.menu).toBeFocused();
    await expect
      .poll(() => app.menu.boundingBox())
      .toMatchObject({ x: Math.floor(pointer.x), y: Math.floor(pointer.y) });

    await page.keyboard.press("ArrowDown");
    await expect(app.menuItem("Cut")).toBeFocused();
    await page.keyboard.type("dupl");
    await expect(app.menu.getByRole("menuitem")).toHaveCount(1);
    await page.keyboard.press("Enter");
    await expect(app.row("a-2.txt")).toBeVisible();
  });

  test("the usual keys move, select, cut, paste and delete", async ({
    app,
    page: { keyboard },
  }) => {
    await app.row("a.txt").waitFor();
    for (const key of [
      "ArrowDown",
      "ArrowDown",
      "Shift+ArrowDown",
      "Control+x",
      "Home",
    ])
      await keyboard.press(key);
    await expect(app.row("Folder")).toBeFocused();
    await keyboard.press("Enter");
    await app.button("Up one folder").waitFor();
    await keyboard.press("Control+v");
    await expect(app.row("b.txt")).toBeVisible();
    await expect.poll(() => app.list("Folder")).toEqual(["a.txt", "b.txt"]);

    await expect(app.row("a.txt")).toBeVisible();
    await keyboard.press("Control+a");
    await keyboard.press("Delete");
    await expect.poll(() => app.list("Folder")).toEqual([]);
  });
});
