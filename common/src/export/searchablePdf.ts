import { degrees, PDFDocument, type PDFPage } from "@cantoo/pdf-lib";

import { linesOf, wordsOf } from "../page/contents";
import type { PageLayout } from "../page/layout";
import { createTextWriter } from "./pdf/invisibleText";
import { removeInvisibleText } from "./pdf/oldInvisibleText";
import { addPicturePage, type Picture } from "./pdf/picturePage";
import { updatePdf } from "./pdf/update";

export type { Picture };

type PdfSource = { pdf: Uint8Array; password?: string };

export type SearchableSource =
  | PdfSource
  /** One for each of the pages, in their order. */
  | { pictures: Picture[] };

export type SearchableOptions = {
  /** Turn each page so that its text stands up, instead of as in the source. */
  isUpright?: boolean;
};

const turnUpright = (page: PDFPage, { rotation }: PageLayout) =>
  page.setRotation(degrees((page.getRotation().angle + rotation) % 360));

const fromPictures = async (
  pages: PageLayout[],
  pictures: Picture[],
  { isUpright }: SearchableOptions,
) => {
  const document = await PDFDocument.create({ updateMetadata: false });
  const write = createTextWriter(document);
  for (const [index, layout] of pages.entries()) {
    const page = await addPicturePage(document, pictures[index], layout);
    write(page, layout, linesOf(layout));
    if (isUpright) turnUpright(page, layout);
  }
  return document.save({ objectsPerTick: Infinity });
};

const hasNewWords = (layout: PageLayout) =>
  wordsOf(layout).some((word) => !word.isFromTextLayer);

/** The words that the page's drawn text does not hold. */
const undrawnLines = (layout: PageLayout) =>
  linesOf(layout).map(({ words }) => ({
    words: words.filter((word) => !word.isFromTextLayer || word.isInvisible),
  }));

/**
 * A page with anything new gets all its invisible text afresh: an older layer
 * was either not believed or has been corrected, and would double the words.
 */
const fromPdf = (
  pages: PageLayout[],
  { pdf, password = "" }: PdfSource,
  { isUpright }: SearchableOptions,
) => {
  const changed = pages.filter(
    (layout) => hasNewWords(layout) || (isUpright && layout.rotation !== 0),
  );
  if (!changed.length) return pdf;
  return updatePdf(pdf, password, (document) => {
    const write = createTextWriter(document);
    return changed.map((layout) => {
      const page = document.getPage(layout.number - 1);
      if (hasNewWords(layout)) {
        removeInvisibleText(page);
        write(page, layout, undrawnLines(layout));
      }
      if (isUpright) turnUpright(page, layout);
      return page.ref;
    });
  });
};

/** The source as a PDF with the pages' words laid invisibly over it. */
export const toSearchablePdf = async (
  pages: PageLayout[],
  source: SearchableSource,
  options: SearchableOptions = {},
): Promise<Uint8Array> =>
  "pdf" in source
    ? fromPdf(pages, source, options)
    : fromPictures(pages, source.pictures, options);
