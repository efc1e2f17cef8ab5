import { chardet } from "jschardet";

const BYTE_ORDER_MARKS: Partial<Record<string, string>> = {
  "255,254": "utf-16le",
  "254,255": "utf-16be",
};

const WESTERN = "windows-1252";

/** What Windows saves as "ANSI" where the alphabet is another. */
const OTHER_CODE_PAGES = [
  "windows-1251",
  "windows-1253",
  "windows-1255",
  "windows-1256",
  "shift_jis",
  "gb18030",
  "big5",
  "euc-kr",
];

/** Western text seldom has four different accents or signs in a row. */
const ANOTHER_ALPHABET = /(?:(\P{ASCII})(?!\1)){4}/u;

/** Asked about every file, the detector takes one short Western text in five for another. */
const decodeAnsi = (bytes: Uint8Array) => {
  const text = new TextDecoder(WESTERN).decode(bytes);
  if (!ANOTHER_ALPHABET.test(text)) return text;
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [WESTERN, ...OTHER_CODE_PAGES],
    maxBytes: bytes.length,
  });
  return encoding && new TextDecoder(encoding).decode(bytes);
};

/** Reads Unicode, or else a Windows code page. Null for bytes that are not text. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  const unicode = BYTE_ORDER_MARKS[bytes.subarray(0, 2).join()];
  let text;
  try {
    // Streaming forgives a last character that is cut in two.
    text = new TextDecoder(unicode, { fatal: true }).decode(bytes, {
      stream: isCut,
    });
  } catch {
    text = decodeAnsi(bytes);
  }
  return text?.includes("\0") ? null : text;
};
