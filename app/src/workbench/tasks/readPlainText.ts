import { type ByteSource, readAll } from "../bytes";
import { WorkbenchError } from "../errors";

const BYTE_ORDER_MARKS: Partial<Record<number, string>> = {
  0xff: "utf-16le",
  0xfe: "utf-16be",
};

/** Reads UTF-8 or UTF-16, and refuses what it would misread. */
export const readPlainText = async ({
  source,
  maxBytes = Infinity,
}: {
  source: ByteSource;
  maxBytes?: number;
}) => {
  const bytes = await readAll({
    ...source,
    size: Math.min(source.size, maxBytes),
  });
  const decoder = new TextDecoder(BYTE_ORDER_MARKS[bytes[0]], { fatal: true });
  try {
    // Streaming forgives a character that `maxBytes` cuts in two.
    return decoder.decode(bytes, { stream: source.size > maxBytes });
  } catch {
    throw new WorkbenchError("notText", { name: source.name });
  }
};
