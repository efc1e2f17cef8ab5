import { EncodingDetector } from "chardetng-wasm/dist/chardetng_wasm.js";

declare const FileReaderSync: new () => {
  readAsText: (file: Blob, encoding: string) => string;
};

/** Reads text as Firefox would read a file. Null for bytes that are not text. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  const detector = EncodingDetector.new();
  detector.feed(bytes, !isCut);
  const encoding = detector.guess(undefined, true);
  detector.free();
  // Unlike a `TextDecoder`, this lets a byte-order mark overrule the guess.
  const text = new FileReaderSync().readAsText(
    new Blob([bytes.slice()]),
    encoding,
  );
  if (text.includes("\0")) return null;
  return isCut ? text.replace(/\ufffd$/, "") : text;
};
