import { type PDFDocument, PDFName } from "@cantoo/pdf-lib";

import { dictAt, dictsIn } from "./objects";

/**
 * A signature covers a file's exact bytes, so in a copy it would show as forged.
 * Its look on the page stays. Tells whether there was one.
 */
export const removeSignatures = ({ catalog }: PDFDocument) => {
  const form = dictAt(catalog, "AcroForm");
  const fields = new Set(dictsIn(form, "Fields"));
  let wasSigned = false;
  for (const field of fields) {
    for (const kid of dictsIn(field, "Kids")) fields.add(kid);
    if (!dictAt(field, "V")?.has(PDFName.of("ByteRange"))) continue;
    field.delete(PDFName.of("V"));
    wasSigned = true;
  }
  form?.delete(PDFName.of("SigFlags"));
  catalog.delete(PDFName.of("Perms"));
  return wasSigned;
};
