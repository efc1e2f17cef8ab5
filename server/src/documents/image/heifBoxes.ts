const HEADER_BYTES = 8;
const SIZE_FOLLOWS = 1;

/** Whether a HEIC file ends within its picture data. The decoder leaves the lost tiles blank. */
export const isHeifCutShort = (file: Buffer) => {
  for (let at = 0; at + 2 * HEADER_BYTES <= file.length;) {
    const stated = file.readUInt32BE(at);
    const size =
      stated === SIZE_FOLLOWS
        ? Number(file.readBigUInt64BE(at + HEADER_BYTES))
        : stated;
    if (size < HEADER_BYTES) return false;
    // Phones append trailers that are not boxes, and claim any size.
    if (at + size > file.length)
      return file.toString("latin1", at + 4, at + HEADER_BYTES) === "mdat";
    at += size;
  }
  return false;
};
