import { tagAt, viewOf } from "./binary";

/** Black and white pixels in CCITT Group 4 coding, which PDF and TIFF share. */
export type FaxPicture = {
  format: "fax";
  bytes: Uint8Array;
  width: number;
  height: number;
  /** The runs that are coded as white are shown black. */
  isInverted: boolean;
  dpi?: number;
};

const TAG = {
  kind: 254,
  width: 256,
  height: 257,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  strips: 273,
  orientation: 274,
  stripLengths: 279,
  xResolution: 282,
  yResolution: 283,
  resolutionUnit: 296,
};
const [SHORT, RATIONAL] = [3, 5];
const [CLASSIC_TIFF, GROUP_4, THUMBNAIL_FLAG] = [42, 4, 1];
const CENTIMETRES = 3;
const ENTRY_LENGTH = 12;

/** Each directory's fields, of those that hold a single number. */
const directoriesOf = (tiff: Uint8Array) => {
  const view = viewOf(tiff);
  const isLittle = tagAt(tiff, 0, 2) === "II";
  const short = (at: number) => view.getUint16(at, isLittle);
  const long = (at: number) => view.getUint32(at, isLittle);
  const valueAt = (at: number, type: number) => {
    if (type === RATIONAL) return long(long(at)) / long(long(at) + 4);
    return type === SHORT ? short(at) : long(at);
  };
  const directories = new Map<number, Map<number, number>>();
  let start = short(2) === CLASSIC_TIFF ? long(4) : 0;
  while (start && !directories.has(start)) {
    const fields = new Map<number, number>();
    const end = start + 2 + short(start) * ENTRY_LENGTH;
    for (let at = start + 2; at < end; at += ENTRY_LENGTH)
      if (long(at + 4) === 1 && Object.values(TAG).includes(short(at)))
        fields.set(short(at), valueAt(at + 8, short(at + 2)));
    directories.set(start, fields);
    start = long(end);
  }
  return [...directories.values()];
};

/**
 * A TIFF's pages as they are stored, if each is one upright strip of Group 4
 * with square pixels, as scanners write them. Any other TIFF gives none.
 */
export const faxPagesOf = (tiff: Uint8Array): FaxPicture[] => {
  const pages = directoriesOf(tiff).map((fields): FaxPicture | undefined => {
    const field = (name: keyof typeof TAG) => fields.get(TAG[name]) ?? 0;
    const isPlain =
      field("compression") === GROUP_4 &&
      field("strips") > 0 &&
      field("stripLengths") > 0 &&
      field("fillOrder") <= 1 &&
      field("orientation") <= 1 &&
      field("xResolution") === field("yResolution") &&
      !(field("kind") & THUMBNAIL_FLAG);
    if (!isPlain) return undefined;
    return {
      format: "fax",
      bytes: tiff.subarray(field("strips")).subarray(0, field("stripLengths")),
      width: field("width"),
      height: field("height"),
      isInverted: field("photometric") === 1,
      dpi:
        field("xResolution") *
        (field("resolutionUnit") === CENTIMETRES ? 2.54 : 1),
    };
  });
  return pages.every((page) => page !== undefined) ? pages : [];
};
