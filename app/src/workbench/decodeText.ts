const BYTE_ORDER_MARKS: Partial<Record<number, string>> = {
  0xff: "utf-16le",
  0xfe: "utf-16be",
};

/** Reads UTF-8 or UTF-16, and throws for what it would misread. */
export const decodeText = (bytes: Uint8Array, { isCut = false } = {}) => {
  const decoder = new TextDecoder(BYTE_ORDER_MARKS[bytes[0]], { fatal: true });
  // Streaming forgives a last character that is cut in two.
  const text = decoder.decode(bytes, { stream: isCut });
  if (text.includes("\0")) throw new TypeError("The file is not text");
  return text;
};
