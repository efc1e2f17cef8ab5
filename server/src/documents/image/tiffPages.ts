import { limits } from "@right-click/common/api/limits";
import clamp from "lodash/clamp.js";
import sum from "lodash/sum.js";
import { damagedFile } from "@/documents/refusals";

export type TiffPage = {
  /** Its place among the file's directories, thumbnails included. */
  directory: number;
  /** A pixel's height over its width: about 2 in an ordinary fax. */
  pixelAspect: number;
};

type Fields = Map<number, number>;

const TAG = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  stripOffsets: 273,
  stripSizes: 279,
  xResolution: 282,
  yResolution: 283,
  tileOffsets: 324,
  tileSizes: 325,
};
const TYPE = { short: 3, long: 4 };
const UNCOMPRESSED = 1;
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

  const numbersAt = (field: number | undefined) => {
    if (field === undefined) return [];
    const type = short(field - offsetSize - 2);
    const [read, size] =
      type === TYPE.short
        ? [short, 2]
        : type === TYPE.long
          ? [long, 4]
          : [huge, 8];
    const count = offsetAt(field - offsetSize);
    const first = count * size > offsetSize ? offsetAt(field) : field;
    const numbers: number[] = [];
    while (numbers.length < count)
      numbers.push(read(first + numbers.length * size));
    return numbers;
  };

  /** The decoder leaves missing strips blank. Writers may overstate an uncompressed one. */
  const lacksPixels = (fields: Fields) => {
    const numbers = (tag: number) => numbersAt(fields.get(tag));
    const sizes = [...numbers(TAG.stripSizes), ...numbers(TAG.tileSizes)];
    const held = [
      ...numbers(TAG.stripOffsets),
      ...numbers(TAG.tileOffsets),
    ].map((offset, index) =>
      clamp(view.byteLength - offset, 0, sizes[index] ?? 0),
    );
    if (sum(held) >= sum(sizes)) return false;
    const [compression = UNCOMPRESSED] = numbers(TAG.compression);
    const rowBits =
      numbers(TAG.width)[0] * (sum(numbers(TAG.bitsPerSample)) || 1);
    const needed = numbers(TAG.height)[0] * Math.ceil(rowBits / 8);
    return compression !== UNCOMPRESSED || sum(held) < needed;
  };

  const pages: TiffPage[] = [];
  const visited = new Set<number>();
  let start = offsetAt(offsetSize);
  while (start !== 0 && !visited.has(start) && pages.length <= limits.pages) {
    const end = start + countSize + countAt(start) * entrySize;
    const fields: Fields = new Map();
    for (let entry = start + countSize; entry < end; entry += entrySize)
      fields.set(short(entry), entry + 4 + offsetSize);
    const kind = fields.get(TAG.subfileType);
    const isPage =
      pages.length === 0 || !kind || !(long(kind) & THUMBNAIL_FLAG);
    if (isPage && lacksPixels(fields))
      throw new RangeError("Strips are missing");
    if (isPage)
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
