import { expect, test } from "@playwright/test";
import { makePdf } from "./support/documents";
import { magick, quarterColours, quarters } from "./support/media";
import { connectAsPhone, sourceOf } from "./support/workbench";

test("a task runs through the WebView's page, which passes only text", async ({
  page,
}) => {
  const pool = await connectAsPhone(page);
  const bitmap = magick("in -type TrueColor BMP:-", quarters(900, 600));
  const source = sourceOf("a.bmp", bitmap);
  const chunks: Uint8Array[] = [];
  const save = (
    _: string,
    fill: (write: (chunk: Uint8Array) => void) => unknown,
  ) => fill((chunk) => void chunks.push(chunk));
  const edit = { type: "orient", exifOrientation: 3 };

  await pool.start("editImage", { source, save, edit, format: "tiff" });
  expect(chunks.length).toBeGreaterThan(1);
  expect(quarterColours(Buffer.concat(chunks))).toBe("white blue green red");
});

test("a PDF's own text is found with what iOS offers", async ({ page }) => {
  const pool = await connectAsPhone(page);
  const source = sourceOf("a.pdf", await makePdf(["Hello"]));
  const { result } = await pool.start("openPagedFile", { source });
  const word = {
    text: "Hello",
    box: [
      [20, 38],
      [55, 38],
      [55, 52],
      [20, 52],
    ],
  };
  const blocks = [{ type: "paragraph", lines: [{ words: [word] }] }];
  const layout = { number: 1, width: 200, height: 300, rotation: 0, blocks };
  const marked = await result.markOwnText(layout);
  expect(marked.blocks[0].lines[0].words).toMatchObject([
    { isFromTextLayer: true },
  ]);
});
