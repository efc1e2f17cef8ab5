import type { PDFDocument } from "@cantoo/pdf-lib";
import {
  type Cipher,
  loadWithCipher,
} from "@right-click/common/export/pdf/encryption";
import { rewritePdf } from "@right-click/common/export/pdf/rewrite";

import { type Bytes, saveBytes, type SaveOutput } from "../bytes";
import { type AddNote, WorkbenchError } from "../errors";
import { removeSignatures } from "./removeSignatures";
import { type PdfSource, unlock } from "./unlock";

/** A worker has no other work to yield to. */
const OPTIONS = { parseSpeed: Infinity, updateMetadata: false };

/**
 * Opens a PDF to make another from it. `cipher` is its protection, if it has any,
 * and `password` is blank where that only limits what a reader may do.
 */
export const loadPdf = async (
  source: PdfSource,
  bytes: Bytes,
  note?: AddNote,
): Promise<{ document: PDFDocument; cipher?: Cipher; password: string }> => {
  const { name } = source;
  const loaded = await unlock(source, async (password = "") => {
    try {
      const { document, cipher } = await loadWithCipher(bytes, {
        ...OPTIONS,
        password,
      });
      // A damaged file can load, and fail only once its pages are asked for.
      document.getPage(0);
      return { document, cipher, password };
    } catch (error) {
      const refusal = password ? "wrongPassword" : "passwordNeeded";
      const code = /password/i.test(String(error)) ? refusal : "unreadablePdf";
      throw new WorkbenchError(code, { name });
    }
  });
  if (removeSignatures(loaded.document)) note?.("unsigned", name);
  return loaded;
};

/** Under a source's cipher, the copy has both of its passwords and its permissions. */
export const savePdf = async (
  save: SaveOutput,
  document: PDFDocument,
  cipher: Cipher | undefined,
) => saveBytes(save, ".pdf", await rewritePdf(document, cipher));
