import { PDFDocument, PDFHexString } from "@cantoo/pdf-lib";

import { writeAll, type WriteBytes } from "../bytes";
import { appendPages } from "../pdf/appendPages";
import { loadPdf, savePdf } from "../pdf/loadPdf";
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
  for (const { name, source, pages } of input.files) {
    const first = joined.getPageCount();
    const bytes = await makePdf({ sources: [source], pages });
    appendPages(joined, await loadPdf(source, new Uint8Array(bytes)));
    const look = joined.context.obj({
      Title: PDFHexString.fromText(name),
      Dest: [joined.getPage(first).ref, "Fit"],
    });
    bookmarks.push({ look, children: [] });
  }
  addBookmarks(joined, bookmarks, (look) => look);
  await writeAll(input.write, await savePdf(joined));
};
