import { PDFInvalidObject } from "@cantoo/pdf-lib";
import { loadWithCipher } from "@right-click/common/export/pdf/encryption";

import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";

/** A blank password often opens. */
export const decrypt = async (name: string, bytes: Bytes, password = "") => {
  const options = { password, parseSpeed: Infinity, updateMetadata: false };
  const { document, cipher } = await loadWithCipher(bytes, options).catch(
    (error: unknown) => {
      if (!/password/i.test(String(error))) throw error;
      const code = password ? "wrongPassword" : "passwordNeeded";
      throw new WorkbenchError(code, { name });
    },
  );

  // pdf-lib leaves the password's hashes, and old tables that point to them.
  const hashes = cipher?.dict.context.trailerInfo.Encrypt;
  for (const [ref, object] of document.context.enumerateIndirectObjects()) {
    if (ref === hashes || object instanceof PDFInvalidObject) {
      document.context.delete(ref);
    }
  }
  return document.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
  });
};
