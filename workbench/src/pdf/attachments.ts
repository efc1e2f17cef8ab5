import {
  type PDFDocument,
  PDFHexString,
  type PDFObject,
} from "@cantoo/pdf-lib";

import { appendTo, dictAt, ensureDict, namesIn } from "./objects";

/** Each file that is attached to the document, rather than to a page. */
export const attachmentsOf = ({ catalog }: PDFDocument) =>
  namesIn(dictAt(dictAt(catalog, "Names"), "EmbeddedFiles"));

/** Keys must differ and be in order, so each starts with its number. A reader shows the file's own name. */
export const attach = (target: PDFDocument, key: string, file: PDFObject) => {
  const number = String(attachmentsOf(target).length + 1).padStart(6, "0");
  const tree = ensureDict(ensureDict(target.catalog, "Names"), "EmbeddedFiles");
  appendTo(tree, "Names", [PDFHexString.fromText(`${number} ${key}`), file]);
};
