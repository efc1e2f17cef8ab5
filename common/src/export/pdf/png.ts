import {
  arrayAsString,
  mergeIntoTypedArray,
  PDFHexString,
  type PDFDocument,
  type PDFRef,
} from "@cantoo/pdf-lib";

import { readOrientation } from "../../pictures/exif";
import { colourSpace } from "./embed";

const SIGNATURE_LENGTH = 8;
const [GREY, RGB, PALETTE] = [0, 2, 3];

const readChunks = (png: Uint8Array) => {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks = new Map<string, Uint8Array[]>();
  for (let at = SIGNATURE_LENGTH; at + 12 <= png.length;) {
    const end = at + 8 + view.getUint32(at);
    const type = arrayAsString(png.subarray(at + 4, at + 8));
    const ofType = chunks.get(type) ?? [];
    ofType.push(png.subarray(at + 8, end));
    chunks.set(type, ofType);
    at = end + 4;
  }
  return {
    chunks,
    width: view.getUint32(16),
    height: view.getUint32(20),
    depth: png[24],
    colourType: png[25],
    isInterlaced: png[28] === 1,
  };
};

const isPlain = ({
  chunks,
  colourType,
  isInterlaced,
}: ReturnType<typeof readChunks>) =>
  [GREY, RGB, PALETTE].includes(colourType) &&
  !chunks.has("tRNS") &&
  !isInterlaced;

/** Whether a PNG's own data can stand in a PDF, and stands upright there. */
export const isStorable = (png: Uint8Array) => {
  const parts = readChunks(png);
  return isPlain(parts) && readOrientation(parts.chunks.get("eXIf")?.[0]) === 1;
};

/**
 * PDF reads PNG's own compression, so an opaque picture goes in as it is.
 * Decoding it would take seconds and make a black and white scan 24-bit.
 */
export const embedPng = async (
  document: PDFDocument,
  png: Uint8Array,
): Promise<PDFRef> => {
  const parts = readChunks(png);
  if (!isPlain(parts)) return (await document.embedPng(png)).ref;
  const { chunks, width, height, depth, colourType } = parts;
  const join = (type: string) =>
    mergeIntoTypedArray(...(chunks.get(type) ?? []));
  const palette = join("PLTE");
  const profile = join("iCCP");
  const device = colourSpace(
    document,
    colourType === GREY ? 1 : 3,
    // Its name and its compression's number come first.
    profile.subarray(profile.indexOf(0) + 2),
  );
  const image = document.context.stream(join("IDAT"), {
    Type: "XObject",
    Subtype: "Image",
    Width: width,
    Height: height,
    BitsPerComponent: depth,
    ColorSpace:
      colourType === PALETTE
        ? [
            "Indexed",
            device,
            palette.length / 3 - 1,
            PDFHexString.fromBytes(palette),
          ]
        : device,
    Filter: "FlateDecode",
    DecodeParms: {
      Predictor: 15,
      Colors: colourType === RGB ? 3 : 1,
      BitsPerComponent: depth,
      Columns: width,
    },
  });
  return document.context.register(image);
};
