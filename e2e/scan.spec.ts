import { magick, pdfText } from "./support/media";
import { drawText } from "./support/ocr";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

/** A sheet of 600 by 400 pixels, seen at a slant on a dark desk. */
const photoOf = async (text: string) =>
  magick(
    "in -gravity center -extent 600x400 -virtual-pixel background -background #403020 -distort Perspective 0,0,110,50,600,0,520,70,600,400,570,360,0,400,50,340 jpg:-",
    await drawText(text, { size: 44 }),
  );

test("Scan saves photos as one searchable PDF, in the user's order and crop", async ({
  app,
  page,
}) => {
  const take = async (button: string, text: string) => {
    const buffer = await photoOf(text);
    const chooser = page.waitForEvent("filechooser");
    await app.button(button).click();
    await (
      await chooser
    ).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  };
  const thumbnails = page.getByRole("radio");

  await app.start();
  await app.run(null, "Scan");
  await take("Take Photo", "Second page");
  await take("Add Page", "A mistake");
  await expect(thumbnails).toHaveCount(2);
  await app.button("Remove").click();
  await take("Add Page", "Heading\n\n\n\nFootnote");
  await expect(thumbnails).toHaveCount(2);
  await app.button("Earlier").click();
  await app.expectAccessible();

  const top = await centreOf(page.getByTestId("corner 1"));
  for (const corner of [3, 4]) {
    const { x, y } = await centreOf(page.getByTestId(`corner ${corner}`));
    await touch(page, [{ x, y }], async (moveTo) => {
      for (const share of [0.1, 0.3, 0.5])
        await moveTo({ x, y: y + (top.y - y) * share });
    });
  }
  await app.button("Save PDF").click();

  await expect
    .poll(() => app.list())
    .toEqual([expect.stringMatching(/^Scan [\d-]+\.pdf$/)]);
  const [name] = await app.list();
  await expect(app.row(name)).toBeVisible();
  expect(pdfText(await app.readBytes(name))).toBe("Heading Second page");
});
