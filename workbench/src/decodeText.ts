import { chardet } from "jschardet";

/** The library calls both of these "UTF-16", which a decoder takes for the first. */
const BYTE_ORDER_MARKS: Partial<Record<string, string>> = {
  "255,254": "utf-16le",
  "254,255": "utf-16be",
};

/** With more single-byte code pages to choose from, it mistakes short Western text for them. */
const ENCODINGS = [
  "utf-8",
  "windows-1252",
  "shift_jis",
  "gb18030",
  "big5",
  "euc-kr",
];

/** Null for bytes that are not text. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  const encoding =
    BYTE_ORDER_MARKS[bytes.subarray(0, 2).join()] ??
    chardet.detect(bytes, {
      includeEncodings: ENCODINGS,
      maxBytes: bytes.length + 1,
    }).encoding;
  // Streaming forgives a last character that is cut in two.
  const text = new TextDecoder(encoding ?? undefined).decode(bytes, {
    stream: isCut,
  });
  return /[\0\ufffd]/.test(text) && !encoding ? null : text;
};
