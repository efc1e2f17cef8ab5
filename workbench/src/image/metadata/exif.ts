import { bigEndian, tagAt, tagBytes, viewOf } from "../../binary";

const ORIENTATION_TAG = 274;
const SHORT = 3;
const ENTRY_LENGTH = 12;

export const EXIF_PREFIX = "Exif\0\0";

/** 1 means upright, as does metadata that is missing or cut short. */
export const readOrientation = (exif: Uint8Array = new Uint8Array()) => {
  const hasPrefix = tagAt(exif, 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  const tiff = exif.subarray(hasPrefix ? EXIF_PREFIX.length : 0);
  if (tiff.length < 8) return 1;
  const view = viewOf(tiff);
  const isLittle = tagAt(tiff, 0, 2) === "II";
  const first = view.getUint32(4, isLittle) + 2;
  const count = first < tiff.length ? view.getUint16(first - 2, isLittle) : 0;
  const end = Math.min(tiff.length, first + count * ENTRY_LENGTH);
  for (let at = first; at + ENTRY_LENGTH <= end; at += ENTRY_LENGTH) {
    if (view.getUint16(at, isLittle) === ORIENTATION_TAG) {
      return view.getUint16(at + 8, isLittle);
    }
  }
  return 1;
};

/** EXIF that says which way up a picture is, and nothing else. */
export const orientationOnly = (orientation: number) => [
  ...tagBytes("MM\0*"),
  ...bigEndian(4, 8),
  ...bigEndian(2, 1, ORIENTATION_TAG, SHORT, 0, 1, orientation, 0, 0, 0),
];
