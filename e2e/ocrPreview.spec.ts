import { encode } from "uqr";
import { magick } from "./support/media";
import { clipboardOf, drawText } from "./support/ocr";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test("ocr: a line is copied from a photo in two taps from the list", async ({
  app,
  page,
}) => {
  await app.start({
    "door.jpg": magick("in jpg:-", await drawText("Gate code 4471")),
    "sign.jpg": magick("in jpg:-", await drawText("Closed on Sundays")),
  });
  const sent: string[] = [];
  page.on(
    "request",
    (request) => request.url().endsWith("/ocr") && sent.push(request.url()),
  );
  const tapLine = async () => {
    await page.getByText("Tap a line").waitFor();
    await touch(page, [
      await centreOf(page.getByRole("img", { name: "Page 1" })),
    ]);
  };

  // A photo goes to the server only once Text is pressed.
  await app.open("door.jpg");
  await expect(page.getByText("File 1 of 2")).toBeVisible();
  expect(sent).toHaveLength(0);
  await app.button("Text").click();
  await app.button("Copy All").waitFor();
  await app.expectAccessible();
  await app.button("Next file").click();
  await expect(page.getByText("File 2 of 2")).toBeVisible();
  await app.button("Back").click();

  await expect(app.row("door.jpg")).toHaveAccessibleName(/Text is searchable/);
  await app.open("door.jpg");
  await tapLine();
  await expect.poll(() => clipboardOf(page)).toBe("Gate code 4471");
  expect(sent).toHaveLength(1);
});

test("ocr: a QR code is listed, and shows its address before it opens", async ({
  app,
  page,
}) => {
  const { data, size } = encode("https://example.com/menu", { border: 4 });
  const bits = Buffer.from(
    `P1 ${size} ${size}\n${data.flat().map(Number).join(" ")}\n`,
  );
  await app.start({ "code.png": magick("pbm:in -scale 800% png:-", bits) });
  await app.run("code.png", "Extract Text");
  await app.button("Open Link").click();
  await expect(page.getByRole("dialog")).toContainText(
    "https://example.com/menu",
  );
});

test("a TIFF previews all its pages", async ({ app, page }) => {
  await app.start({
    "fax.tiff": magick("-size 200x100 xc:red xc:blue tiff:-"),
  });
  await app.open("fax.tiff");
  await expect(page.getByLabel("Page 2")).toBeVisible();
});
