import { PDFDocument } from "pdf-lib";

import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { type PdfSource, unlock } from "./unlock";

/** A worker has no other work to yield to. */
const OPTIONS = { parseSpeed: Infinity, updateMetadata: false };

/** pdf-lib cannot decrypt, so its fork does. A blank password often opens. */
const decrypt = async (name: string, bytes: Bytes, password = "") => {
  const { loadWithCipher } =
    await import("@right-click/common/export/pdf/encryption");
  try {
    const { document } = await loadWithCipher(bytes, { ...OPTIONS, password });
    return await document.save({
      useObjectStreams: false,
      updateFieldAppearances: false,
    });
  } catch (error) {
    if (!/password/i.test(String(error))) throw error;
    const code = password ? "wrongPassword" : "passwordNeeded";
    throw new WorkbenchError(code, { name });
  }
};

/** Opens a PDF for editing. What is saved from it is not encrypted. */
export const loadPdf = async (source: PdfSource, bytes: Bytes) => {
  const { name } = source;
  try {
    let document = await PDFDocument.load(bytes, {
      ...OPTIONS,
      ignoreEncryption: true,
    });
    if (document.isEncrypted) {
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
