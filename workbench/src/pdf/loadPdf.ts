import { PDFDocument } from "@cantoo/pdf-lib";

import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { type PdfSource, unlock } from "./unlock";

/** A worker has no other work to yield to. */
const OPTIONS = { parseSpeed: Infinity, updateMetadata: false };

/** Opens a PDF for editing. What is saved from it is not encrypted. */
export const loadPdf = async (source: PdfSource, bytes: Bytes) => {
  const { name } = source;
  try {
    let document = await PDFDocument.load(bytes, {
      ...OPTIONS,
      ignoreEncryption: true,
    });
    if (document.isEncrypted) {
      const { decrypt } = await import("./decrypt");
      const plain = await unlock(source, (password) =>
        decrypt(name, bytes, password),
      );
      document = await PDFDocument.load(plain, OPTIONS);
    }
    // A damaged file can load, and fail only once its pages are asked for.
    document.getPage(0);
    return document;
  } catch (error) {
    if (error instanceof WorkbenchError) throw error;
    throw new WorkbenchError("unreadablePdf", { name });
  }
};

/** Form values keep the look that they have, which pdf-lib would redraw. */
export const savePdf = (document: PDFDocument) =>
  document.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
