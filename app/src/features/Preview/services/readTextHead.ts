import { readBytes } from "@/files/read";

export const PREVIEW_BYTES = 250_000;

/** The start of a file as text, or null if it is not text. */
export const readTextHead = async (path: string) => {
  const bytes = await readBytes(path, 0, PREVIEW_BYTES + 1);
  const text = new TextDecoder().decode(bytes.subarray(0, PREVIEW_BYTES));
  return text.includes("\0")
    ? null
    : { text, isCut: bytes.length > PREVIEW_BYTES };
};
