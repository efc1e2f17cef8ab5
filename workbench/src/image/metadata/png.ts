import {
  concatBytes,
  tagAt,
  viewOf,
} from "@right-click/common/pictures/binary";
import { readOrientation } from "@right-click/common/pictures/exif";

const SIGNATURE_LENGTH = 8;

/** Pixels, colour, resolution and animation. */
const NEEDED =
  /IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|pHYs|acTL|fcTL|fdAT/;

/** Gives the file without its notes, and the orientation that they held. */
export const stripPng = (png: Uint8Array) => {
  const view = viewOf(png);
  const kept = [png.subarray(0, SIGNATURE_LENGTH)];
  let orientation = 1;
  for (let at = SIGNATURE_LENGTH; at + 12 <= png.length;) {
    const type = tagAt(png, at + 4, 4);
    const end = at + 12 + view.getUint32(at);
    if (NEEDED.test(type)) kept.push(png.subarray(at, end));
    if (type === "eXIf") orientation = readOrientation(png.subarray(at + 8));
    at = type === "IEND" ? png.length : end;
  }
  return { bytes: concatBytes(kept), orientation };
};
