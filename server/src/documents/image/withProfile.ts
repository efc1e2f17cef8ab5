import { crc32, deflateSync } from "node:zlib";
import {
  bigEndian,
  concatBytes,
  tagBytes,
} from "@right-click/common/pictures/binary";
import type { Sharp } from "sharp";

/** A PNG's signature and its first chunk. */
const HEAD_BYTES = 33;

/** The same pixels in a PNG that carries their ICC profile. sharp takes a profile only from a file. */
export const withProfile = async (pixels: Sharp, profile: Uint8Array) => {
  const png = await pixels.png({ compressionLevel: 0 }).toBuffer();
  const chunk = concatBytes([tagBytes("iCCPicc\0\0"), deflateSync(profile)]);
  return concatBytes([
    png.subarray(0, HEAD_BYTES),
    bigEndian(4, chunk.length - "iCCP".length),
    chunk,
    bigEndian(4, crc32(chunk)),
    png.subarray(HEAD_BYTES),
  ]);
};
