import {
  degrees,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFPage,
} from "@cantoo/pdf-lib";

import { linesOf, wordsOf } from "../page/contents";
import { centreOf } from "../page/geometry";
import type { PageLayout } from "../page/layout";
import type { Word } from "../page/words";
import { createTextWriter } from "./pdf/invisibleText";
import { createTextMuter } from "./pdf/mutedText";
import { removeInvisibleText } from "./pdf/oldInvisibleText";
import { toPageSpace } from "./pdf/pageSpace";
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

/** Where form fields and typed notes are, which hold their own text. */
const fieldsOf = ({ node }: PDFPage) =>
  (node.Annots()?.asArray() ?? []).flatMap((ref) => {
    const annotation = node.context.lookup(ref);
    if (!(annotation instanceof PDFDict)) return [];
    const [type, rect] = ["Subtype", "Rect"].map((key) =>
      annotation.lookup(PDFName.of(key)),
    );
    const holdsText = ["/Widget", "/FreeText"].includes(String(type));
    return holdsText && rect instanceof PDFArray && rect.size() === 4
      ? rect.asRectangle()
      : [];
  });

const isInField = (page: PDFPage, layout: PageLayout) => {
  const [fields, place] = [fieldsOf(page), toPageSpace(page, layout)];
  return ({ box }: Word) => {
    const [left, up] = place(centreOf(box));
    return fields.some(
      ({ x, y, width, height }) =>
        (left - x) * (left - x - width) < 0 && (up - y) * (up - y - height) < 0,
    );
  };
};

/** The words that the page does not spell: with its drawn text muted, nearly all. */
const linesToWrite = (page: PDFPage, layout: PageLayout, isMuted: boolean) => {
  const isStillSpelt = isMuted ? isInField(page, layout) : () => true;
  return linesOf(layout).map(({ words }) => ({
    words: words.filter(
      (word) =>
        !word.isFromTextLayer || word.isInvisible || !isStillSpelt(word),
    ),
  }));
};

/**
 * A page with anything new gets all its invisible text afresh: an older layer
 * was either not believed or has been corrected, and would double the words.
 * So would drawn text that is spelt wrongly, which is therefore muted.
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
    const mute = createTextMuter(document.context);
    return changed.map((layout) => {
      const page = document.getPage(layout.number - 1);
      if (hasNewWords(layout)) {
        removeInvisibleText(page);
        const isMuted =
          wordsOf(layout).some((word) => word.replacesDrawnText) && mute(page);
        write(page, layout, linesToWrite(page, layout, isMuted));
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
