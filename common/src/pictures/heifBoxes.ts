import { tagAt, viewOf } from "./binary";

const HEADER_BYTES = 8;
const SIZE_FOLLOWS = 1;

/** Whether a HEIC file ends within its picture data. The decoder leaves the lost tiles blank. */
export const isHeifCutShort = (file: Uint8Array) => {
  const view = viewOf(file);
  for (let at = 0; at + 2 * HEADER_BYTES <= file.length;) {
    const stated = view.getUint32(at);
    const size =
      stated === SIZE_FOLLOWS
        ? Number(view.getBigUint64(at + HEADER_BYTES))
        : stated;
    if (size < HEADER_BYTES) return false;
    // Phones append trailers that are not boxes, and claim any size.
    if (at + size > file.length) return tagAt(file, at + 4, 4) === "mdat";
    at += size;
  }
  return false;
};
