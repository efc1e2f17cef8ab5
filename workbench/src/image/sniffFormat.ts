import { tagAt } from "@right-click/common/pictures/binary";

// file-type answers only asynchronously, and magic-bytes.js misses BigTIFF and 10-bit HEIC.
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  bmp: /^BM/,
  webp: /^RIFF.{4}WEBP/s,
  tiff: /^(II[*+]\0|MM\0[*+])/,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
  pdf: /%PDF-/,
};

export type FileFormat = keyof typeof SIGNATURES;

/** PDF allows its signature anywhere in this many bytes. */
const HEADER_LENGTH = 1024;

/** What a file holds, which its name does not always say. */
export const sniffFormat = (bytes: Uint8Array) => {
  const header = tagAt(bytes, 0, HEADER_LENGTH);
  const formats = Object.keys(SIGNATURES) as FileFormat[];
  return formats.find((format) => SIGNATURES[format].test(header));
};
