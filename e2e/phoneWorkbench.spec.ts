import { expect } from "@playwright/test";
import { makeDocx, makePdf } from "./support/documents";
import { magick, pdfText, quarterColours, quarters } from "./support/media";
import { test } from "./support/workbench";

for (const webView of ["Chromium", "WebKit"] as const) {
  test.describe(`in ${webView}, through a page that passes only text`, () => {
    test.use({ webView });

    test("pictures, PDFs and Office files are worked on", async ({ run }) => {
      const bitmap = magick("in -type TrueColor BMP:-", quarters(900, 600));
      const edit = { type: "orient", exifOrientation: 3 };
      const turned = await run(
        "editImage",
        { "a.bmp": bitmap },
        { edit, format: "tiff" },
      );
      expect(quarterColours(turned.saved[0])).toBe("white blue green red");

      const pages: unknown[] = [];
      const keep = (_count: number, _first: number, some: unknown[]) =>
        void pages.push(...some);
      await run("readOwnText", { "a.pdf": await makePdf(["Hello"]) }, { keep });
      expect(pages).toMatchObject([{ text: "Hello\n" }]);

      const printed = await run("officeToPdf", {
        "a.docx": await makeDocx(["<w:r><w:t>Dear all</w:t></w:r>"]),
      });
      expect(pdfText(printed.saved[0])).toContain("Dear all");
    });
  });
}
