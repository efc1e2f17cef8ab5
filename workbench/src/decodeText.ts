import { EncodingDetector } from "chardetng-wasm/dist/chardetng_wasm.js";

declare const FileReaderSync: new () => {
  readAsText: (file: Blob, encoding: string) => string;
};

/** As Firefox would for a file that does not say. */
export const guessEncoding = (bytes: Uint8Array, isCut = false) => {
  const detector = EncodingDetector.new();
  detector.feed(bytes, !isCut);
  const encoding = detector.guess(undefined, true);
  detector.free();
  return encoding;
};

/** Null for bytes that are not text. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  // Unlike a `TextDecoder`, this lets a byte-order mark overrule the guess.
  const text = new FileReaderSync().readAsText(
    new Blob([bytes.slice()]),
    guessEncoding(bytes, isCut),
  );
  if (text.includes("\0")) return null;
  return isCut ? text.replace(/\ufffd$/, "") : text;
};
