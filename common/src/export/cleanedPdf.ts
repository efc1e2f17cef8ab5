import { PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";

import { linesOf } from "../page/contents";
import type { PageLayout } from "../page/layout";
import { loadWithCipher } from "./pdf/encryption";
import { createTextWriter } from "./pdf/invisibleText";
import { fillWithPicture, type Picture } from "./pdf/picturePage";
import { rewritePdf } from "./pdf/rewrite";

/** The layout is in points, and the picture fills it. */
export type CleanedPage = { picture: Picture; layout: PageLayout };

/** By the number of a page of the source: what it became, which for an open book is two pages. */
export type CleanedPages = Map<number, CleanedPage[]>;

/** All that drew or framed the old picture. Its notes and stamps are a part of the new one. */
const OLD_ENTRIES = [
  "Contents",
  "Annots",
  "Thumb",
  "Group",
  "UserUnit",
  "BleedBox",
  "TrimBox",
  "ArtBox",
  "PieceInfo",
];

/** The page stays the same object, so bookmarks and links still lead to it. */
const clear = (page: PDFPage) => {
  for (const name of OLD_ENTRIES) page.node.delete(PDFName.of(name));
  page.node.set(PDFName.Resources, page.doc.context.obj({}));
  page.node.set(PDFName.Rotate, page.doc.context.obj(0));
  return page;
};

/** A PDF of the cleaned pages. Given their source, they take their places in it, under its password. */
export const toCleanedPdf = async (
  cleaned: CleanedPages,
  source?: { pdf: Uint8Array; password?: string },
) => {
  const options = { updateMetadata: false };
  const { document, cipher } = source
    ? await loadWithCipher(source.pdf, {
        ...options,
        password: source.password ?? "",
      })
    : { document: await PDFDocument.create(options), cipher: undefined };
  const write = createTextWriter(document);
  // From the last, so that an added page moves none that is still to come.
  for (const [number, pages] of [...cleaned].sort(([a], [b]) => b - a))
    for (const [index, { picture, layout }] of pages.entries()) {
      const place = (source ? number - 1 : 0) + index;
      const page =
        source && index === 0
          ? clear(document.getPage(place))
          : document.insertPage(place);
      await fillWithPicture(page, picture, layout, 1);
      page.setCropBox(0, 0, layout.width, layout.height);
      write(page, layout, linesOf(layout));
    }
  return rewritePdf(document, cipher);
};
