import { quarters } from "./support/media";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test("a tap shows text as it was saved, and never shows other bytes as text", async ({
  app,
  page,
}) => {
  await app.start({
    "notepad.txt": Buffer.from("\ufeffaño nuevo", "utf16le"),
    "excel.csv": Buffer.from("café;5 \x80\r\nañejo;6 \x80\r\n", "latin1"),
    "long.log": `x${"é".repeat(200_000)}`,
    "data.bin": Buffer.from([1, 0, 2, 0]),
  });
  const shownByFile = {
    "notepad.txt": "año nuevo",
    "excel.csv": "café;5 €",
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

test("a picture zooms with two fingers, and a swipe or a key leads to the next file", async ({
  app,
  page,
}) => {
  await app.start({ "a.png": quarters(), "b.txt": "beta", "c.txt": "gamma" });
  await app.open("a.png");
  const picture = page.getByLabel("a.png", { exact: true });
  const widthNow = async () => (await picture.boundingBox())?.width;
  const { x, y } = await centreOf(picture);
  const apart = (gap: number) => [
    { x: x - gap, y },
    { x: x + gap, y },
  ];

  await touch(page, apart(20), async (moveTo) => {
    for (const gap of [40, 60, 90, 110]) await moveTo(...apart(gap));
  });
  await expect.poll(widthNow).toBeGreaterThan(500);
  await expect(async () => {
    if (await app.button("Zoom out").isEnabled())
      await app.button("Zoom out").click();
    expect(await widthNow()).toBeCloseTo(390);
  }).toPass();

  await touch(page, [{ x, y }], async (moveTo) => {
    for (const by of [30, 80, 150]) await moveTo({ x: x - by, y });
  });
  await expect(page.getByText("beta")).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await expect(page.getByText("gamma")).toBeVisible();
  await expect(page.getByText("3 of 3")).toBeVisible();
});
