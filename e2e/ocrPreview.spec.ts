import { encode } from "uqr";
import { drawSheet } from "../server/tests/support/pictures";
import { magick } from "./support/media";
import { clipboardOf, drawText } from "./support/ocr";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

const drawCode = (text: string) => {
  const { data, size } = encode(text, { border: 4 });
  const bits = `P1 ${size} ${size}\n${data.flat().map(Number).join(" ")}\n`;
  return magick("pbm:in -scale 800% png:-", Buffer.from(bits));
};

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
  await app.start({ "code.png": drawCode("https://example.com/menu") });
  await app.run("code.png", "Extract Text");
  await app.button("Open Link").click();
  await expect(page.getByRole("dialog")).toContainText(
    "https://example.com/menu",
  );
});

test("ocr: a code is found by a search and saved with the text, though its page was never shown", async ({
  app,
  page,
}) => {
  const ticket = await drawSheet(700, 500, [
    { input: await drawText("Admit one"), left: 0, top: 0 },
    { input: drawCode("booking zanzibar"), left: 40, top: 220 },
  ]);
  await app.start({ "ticket.png": ticket });
  await app.run("ticket.png", "Copy Text");
  await expect.poll(() => clipboardOf(page)).toBe("Admit one");
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("zanzibar");
  await page.getByText("booking zanzibar").click();
  await app.button("Save or Share").click();
  await page.getByRole("menuitem").first().click();
  await expect.poll(app.list).toContain("ticket.txt");
  expect(await app.readText("ticket.txt")).toBe(
    "Admit one\n\nbooking zanzibar\n",
  );
});

test("a TIFF previews all its pages", async ({ app, page }) => {
  await app.start({
    "fax.tiff": magick("-size 200x100 xc:red xc:blue tiff:-"),
  });
  await app.open("fax.tiff");
  await expect(page.getByLabel("Page 2")).toBeVisible();
});
