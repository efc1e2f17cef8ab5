import {
  concatBytes,
  tagAt,
  viewOf,
} from "@right-click/common/pictures/binary";
import { readOrientation } from "@right-click/common/pictures/exif";

const HEADER_LENGTH = 12;
const NEEDED = /VP8.|ALPH|ICCP|ANIM|ANMF/;
const FLAGS_OFFSET = HEADER_LENGTH + 8;
const EXIF_AND_XMP_FLAGS = 0b1100;

/** Gives the file without its notes, and the orientation that they held. */
export const stripWebp = (webp: Uint8Array) => {
  const view = viewOf(webp);
  const kept = [webp.subarray(0, HEADER_LENGTH)];
  let orientation = 1;
  for (let at = HEADER_LENGTH; at + 8 <= webp.length;) {
    const type = tagAt(webp, at, 4);
    const length = view.getUint32(at + 4, true);
    const end = at + 8 + length + (length % 2);
    if (NEEDED.test(type)) kept.push(webp.subarray(at, end));
    if (type === "EXIF") orientation = readOrientation(webp.subarray(at + 8));
    at = end;
  }
  const bytes = concatBytes(kept);
  viewOf(bytes).setUint32(4, bytes.length - 8, true);
  if (tagAt(bytes, HEADER_LENGTH, 4) === "VP8X") {
    bytes[FLAGS_OFFSET] &= ~EXIF_AND_XMP_FLAGS;
  }
  return { bytes, orientation };
};
