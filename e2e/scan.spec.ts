import type { Page } from "@playwright/test";
import { buildPdf, scannedPage, typedPage } from "../server/tests/support/pdfs";
import type { App } from "./support/driver";
import { magick, pdfPages, pdfText, runOn } from "./support/media";
import { drawText, holdCallsAfter } from "./support/ocr";
import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

/** A grey sheet of 600 by 440 pixels, seen at a slant on a dark desk. */
const photoOf = async (text: string) =>
  magick(
    "in -gravity center -extent 600x440 +level 0,75% -virtual-pixel background -background #403020 -distort Perspective 0,0,80,50,600,0,530,60,600,440,550,400,0,440,60,390 -attenuate 0.3 +noise Gaussian jpg:-",
    await drawText(text, { size: 44 }),
  );

const take = async (
  { app, page }: { app: App; page: Page },
  button: string,
  text: string,
) => {
  const buffer = await photoOf(text);
  const chooser = page.waitForEvent("filechooser");
  await app.button(button).click();
  await (
    await chooser
  ).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
};

const cleanedPage = (page: Page, number: number) =>
  page.getByRole("img", { name: `Cleaned page ${number}` }).first();

/** The grey of most of a PDF's first page, from 0 to 255. */
const paperTone = (pdf: Uint8Array) =>
  magick(
    "in -statistic median 9x9 -resize 1x1 -depth 8 gray:-",
    runOn(pdf, "pdftoppm -png -r 30 -l 1 in"),
  )[0];

test("Scan saves white pages in the user's order and crop, named by the first", async ({
  app,
  page,
}) => {
  await app.start();
  await expect(page.getByText("This app reads documents")).toBeVisible();
  await expect(app.button("View options")).toBeHidden();
  await app.button("Scan").click();
  await take({ app, page }, "Take Photo", "Second page");
  await take({ app, page }, "Add Page", "A mistake");
  await expect(cleanedPage(page, 2)).toBeVisible();
  await app.button("Remove").click();
  await take({ app, page }, "Add Page", "Lease 2024-03-12\n\n\n\nFootnote");
  await expect(cleanedPage(page, 2)).toBeVisible();
  await app.button("Earlier").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue(
    "Lease 2024-03-12",
  );
  await app.expectAccessible();

  await app.button("Corners").click();
  const top = await centreOf(page.getByTestId("corner 1"));
  for (const corner of [3, 4]) {
    const { x, y } = await centreOf(page.getByTestId(`corner ${corner}`));
    await touch(page, [{ x, y }], async (moveTo) => {
      for (const share of [0.1, 0.3, 0.5])
        await moveTo({ x, y: y + (top.y - y) * share });
    });
  }
  await app.button("Save PDF").dblclick();

  await expect(app.row("Lease 2024-03-12.pdf")).toBeVisible();
  expect(await app.list()).toEqual(["Lease 2024-03-12.pdf"]);
  const pdf = await app.readBytes("Lease 2024-03-12.pdf");
  expect(pdfText(pdf)).toBe("Lease 2024-03-12 Second page");
  expect(pdfPages(pdf)[1]).toBe("792x612 0");
  expect(paperTone(pdf)).toBeGreaterThan(240);
});

test("a scan outlives the app, and without the server is cropped and saved", async ({
  app,
  page,
}) => {
  await app.start();
  await app.run(null, "Scan");
  await take({ app, page }, "Take Photo", "Kept page");
  await expect(cleanedPage(page, 1)).toBeVisible();

  await page.route("**/health", (route) => route.abort());
  await page.reload();
  await app.button("Open").click();
  await expect(page.getByText("Only cropped")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Offline");
  await app.button("Save PDF").click();

  await expect(app.row("Offline.pdf")).toBeVisible();
  // With the desk left in, it would be far darker.
  expect(paperTone(await app.readBytes("Offline.pdf"))).toBeGreaterThan(170);
  await app.run(null, "Scan");
  await expect(app.button("Take Photo")).toBeVisible();
});

test("Original keeps the photo's tones, and a scan goes only when it is discarded", async ({
  app,
  page,
}) => {
  await app.start();
  await app.run(null, "Scan");
  await take({ app, page }, "Take Photo", "Unwanted");
  await expect(cleanedPage(page, 1)).toBeVisible();
  await app.button("Back").click();
  await app.button("Discard").click();

  await app.run(null, "Scan");
  await take({ app, page }, "Take Photo", "Wanted");
  const letGo = await holdCallsAfter(page, 0);
  await page.getByRole("radio", { name: "Original" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Plain");
  await app.button("Save PDF").click();
  // The save goes on after its screen has closed.
  await expect(page.getByText("Saving the scan")).toBeVisible();
  letGo();
  await app.button("Back").click();
  await expect(app.row("Plain.pdf")).toBeVisible();
  const pdf = await app.readBytes("Plain.pdf");
  expect(pdfText(pdf)).toBe("Wanted");
  expect(paperTone(pdf)).toBeLessThan(200);
});

test("Clean Up Scan saves a copy and says how much smaller it is", async ({
  app,
  page,
}) => {
  const photo = await photoOf("Invoice");
  await app.start({
    "photo.jpg": photo,
    "mixed.pdf": await buildPdf(
      typedPage("Typed"),
      scannedPage(magick("in png:-", photo)),
    ),
  });
  for (const [name, copy, text] of [
    ["photo.jpg", "photo-clean.pdf", "Invoice"],
    ["mixed.pdf", "mixed-clean.pdf", "Typed Invoice"],
  ]) {
    await app.run(name, "Clean Up Scan");
    await expect(
      page.getByText(new RegExp(`${copy}.* \\d+ % smaller`)),
    ).toBeVisible();
    expect(pdfText(await app.readBytes(copy))).toBe(text);
  }
});
