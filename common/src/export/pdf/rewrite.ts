import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  type PDFObject,
  PDFRef,
  PDFStream,
  PDFStreamWriter,
  PDFWriter,
} from "@cantoo/pdf-lib";

import { type Cipher, encryptObject } from "./encryption";

const partsOf = (object?: PDFObject) => {
  if (object instanceof PDFArray) return object.asArray();
  if (object instanceof PDFStream) return object.dict.values();
  return object instanceof PDFDict ? object.values() : [];
};

/** Saves the document anew, without what nothing in it leads to any more, and under its own encryption. */
export const rewritePdf = async (document: PDFDocument, cipher?: Cipher) => {
  await document.flush();
  const { context } = document;
  const reached = new Set([context.trailerInfo.Root, context.trailerInfo.Info]);
  for (const object of reached) {
    const parts =
      object instanceof PDFRef ? [context.lookup(object)] : partsOf(object);
    for (const part of parts) reached.add(part);
  }
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!reached.has(ref)) context.delete(ref);
    else if (cipher) context.assign(ref, encryptObject(object, ref, cipher));
  }
  if (!cipher)
    return PDFStreamWriter.forContext(context, Infinity).serializeToBuffer();
  // The cipher was made from a first reading, whose trailer nothing decrypted.
  const original = cipher.dict.context;
  context.trailerInfo.ID = original.lookup(original.trailerInfo.ID);
  context.trailerInfo.Encrypt = context.register(cipher.dict);
  return PDFWriter.forContext(context, Infinity).serializeToBuffer();
};
