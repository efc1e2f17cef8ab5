import { PDFDocument, PDFHexString } from "@cantoo/pdf-lib";
import { rewritePdf } from "@right-click/common/export/pdf/rewrite";

import { writeAll, type WriteBytes } from "../bytes";
import { appendPages } from "../pdf/appendPages";
import { loadPdf } from "../pdf/loadPdf";
import { addBookmarks } from "../pdf/bookmarks";
import { makePdf } from "./makeSearchablePdf";
import type { ReadFile } from "./writeOfficeFile";

/** One searchable PDF, with a bookmark for each file. */
export const joinSearchablePdfs = async (input: {
  files: ReadFile[];
  write: WriteBytes;
}) => {
  const joined = await PDFDocument.create({ updateMetadata: false });
  const bookmarks = [];
  let protection;
  for (const { name, source, pages } of input.files) {
    const first = joined.getPageCount();
    const bytes = await makePdf({ sources: [source], pages });
    const { document, cipher } = await loadPdf(source, new Uint8Array(bytes));
    appendPages(joined, document);
    protection ??= cipher;
    const look = joined.context.obj({
      Title: PDFHexString.fromText(name),
      Dest: [joined.getPage(first).ref, "Fit"],
    });
    bookmarks.push({ look, children: [] });
  }
  addBookmarks(joined, bookmarks, (look) => look);
  await writeAll(input.write, await rewritePdf(joined, protection));
};
