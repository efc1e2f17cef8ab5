import { limits } from "@right-click/common/api/limits";
import { damagedFile } from "@/documents/refusals";

export type TiffPage = {
  /** Its place among the file's directories, thumbnails included. */
  directory: number;
  /** A pixel's height over its width: about 2 in an ordinary fax. */
  pixelAspect: number;
};

const TAG = { subfileType: 254, xResolution: 282, yResolution: 283 };
const THUMBNAIL_FLAG = 1;
const BIG_TIFF_VERSION = 43;

/** Walks the chain of directories, which ends in a RangeError if it is cut. */
const walkDirectories = (view: DataView): TiffPage[] => {
  const isLittleEndian = view.getUint8(0) === "I".charCodeAt(0);
  const short = (at: number) => view.getUint16(at, isLittleEndian);
  const long = (at: number) => view.getUint32(at, isLittleEndian);
  const huge = (at: number) => Number(view.getBigUint64(at, isLittleEndian));
  const isBig = short(2) === BIG_TIFF_VERSION;
  const [offsetAt, offsetSize] = isBig ? [huge, 8] : [long, 4];
  const [countAt, countSize] = isBig ? [huge, 8] : [short, 2];
  const entrySize = 4 + 2 * offsetSize;

  const ratioAt = (field: number | undefined) => {
    if (field === undefined) return 1;
    const at = isBig ? field : long(field);
    return long(at) / long(at + 4);
  };

  const pages: TiffPage[] = [];
  const visited = new Set<number>();
  let start = offsetAt(offsetSize);
  while (start !== 0 && !visited.has(start) && pages.length <= limits.pages) {
    const end = start + countSize + countAt(start) * entrySize;
    const fields = new Map<number, number>();
    for (let entry = start + countSize; entry < end; entry += entrySize)
      fields.set(short(entry), entry + 4 + offsetSize);
    const kind = fields.get(TAG.subfileType);
    if (pages.length === 0 || !kind || !(long(kind) & THUMBNAIL_FLAG))
      pages.push({
        directory: visited.size,
        pixelAspect:
          ratioAt(fields.get(TAG.xResolution)) /
          ratioAt(fields.get(TAG.yResolution)),
      });
    visited.add(start);
    start = offsetAt(end);
  }
  return pages;
};

/**
 * sharp reports one resolution only, counts thumbnails as pages and stops
 * counting in silence where a file is cut, so the directories are read here.
 */
export const tiffPagesOf = (bytes: Uint8Array): TiffPage[] => {
  try {
    return walkDirectories(
      new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    );
  } catch {
    throw damagedFile("TIFF");
  }
};
