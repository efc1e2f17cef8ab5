import {
  arrayAsString,
  mergeIntoTypedArray,
  ParseSpeeds,
  PDFCrossRefSection,
  PDFCrossRefStream,
  PDFName,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from "@cantoo/pdf-lib";

import { encryptObject, loadWithCipher, type Cipher } from "./encryption";

type Entry = [PDFRef, PDFObject];

const serialise = ([ref, object]: Entry) => {
  const body = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(body, 0);
  const header = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
  return mergeIntoTypedArray(header, body, "\nendobj\n");
};

/** The update's cross-references, in the form that the file uses already. */
const writeIndex = (
  context: PDFContext,
  offsets: Map<PDFRef, number>,
  start: number,
  cipher: Cipher | undefined,
) => {
  // The cipher was made from a first reading, whose trailer nothing decrypted.
  const { ID, Encrypt } = (cipher?.dict.context ?? context).trailerInfo;
  const { Root, Info } = context.trailerInfo;
  const { useObjectStreams, prevStartXRef } = context.pdfFileDetails;
  const trailer = context.obj({ Root, Info, ID, Encrypt, Prev: prevStartXRef });
  const streamRef = useObjectStreams ? context.nextRef() : undefined;
  trailer.set(PDFName.of("Size"), context.obj(context.largestObjectNumber + 1));
  if (!streamRef) {
    const table = PDFCrossRefSection.create();
    offsets.forEach((offset, ref) => table.addEntry(ref, offset));
    return `${table}trailer\n${trailer}\n`;
  }
  const stream = PDFCrossRefStream.create(trailer);
  offsets.forEach((offset, ref) => stream.addUncompressedEntry(ref, offset));
  stream.addUncompressedEntry(streamRef, start);
  return serialise([streamRef, stream]);
};

/**
 * Appends an edit to a PDF as an incremental update, under the file's own
 * encryption, so that every byte of the source stays as it is. The objects that
 * `edit` adds or replaces are noticed; it returns those that it changed in place.
 */
export const updatePdf = async (
  source: Uint8Array,
  password: string,
  edit: (document: PDFDocument) => PDFRef[],
): Promise<Uint8Array> => {
  const { document, cipher } = await loadWithCipher(source, {
    password,
    forIncrementalUpdate: true,
    preserveXFA: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  const { context } = document;
  // pdf-lib's own tracking searches the whole file on every change.
  context.snapshot = undefined;
  const untouched = new Map(context.enumerateIndirectObjects());
  for (const ref of edit(document)) untouched.delete(ref);

  const parts: (string | Uint8Array)[] = [source, "\n"];
  const offsets = new Map<PDFRef, number>();
  // Offsets count from the header, which may have stray bytes before it.
  const header = arrayAsString(source.subarray(0, 1024)).indexOf("%PDF-");
  let offset = source.length + 1 - Math.max(header, 0);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (untouched.get(ref) === object) continue;
    const bytes = serialise([
      ref,
      cipher ? encryptObject(object, ref, cipher) : object,
    ]);
    parts.push(bytes);
    offsets.set(ref, offset);
    offset += bytes.length;
  }
  parts.push(
    writeIndex(context, offsets, offset, cipher),
    `startxref\n${offset}\n%%EOF\n`,
  );
  return mergeIntoTypedArray(...parts);
};
