import { chardet } from "jschardet";

/** The detector calls both of these "UTF-16", which a decoder takes for the first. */
const BYTE_ORDER_MARKS: Partial<Record<string, string>> = {
  "255,254": "utf-16le",
  "254,255": "utf-16be",
};

/** UTF-8, and what Windows saves as "ANSI" in each part of the world. */
const ENCODINGS = [
  "utf-8",
  "windows-1252",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "windows-1255",
  "windows-1256",
  "shift_jis",
  "gb18030",
  "big5",
  "euc-kr",
];

/** Throws for bytes that are not text. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  const encoding =
    BYTE_ORDER_MARKS[bytes.subarray(0, 2).join()] ??
    chardet.detect(bytes, {
      includeEncodings: ENCODINGS,
      maxBytes: bytes.length + 1,
    }).encoding;
  if (!encoding) throw new TypeError("The file is not text");
  // Streaming forgives a last character that is cut in two.
  return new TextDecoder(encoding, { fatal: true }).decode(bytes, {
    stream: isCut,
  });
};
