import { bigEndian, concatBytes, tagAt, tagBytes, viewOf } from "../../binary";
import { EXIF_PREFIX, orientationOnly, readOrientation } from "./exif";

const MARKER = 0xff;
const [END, SCAN, APP1, COMMENT] = [0xd9, 0xda, 0xe1, 0xfe];
const HEADER_LENGTH = 4;

/** The application segments that decide how the pixels look. */
const NEEDED = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;

const isNote = (type: number) => type >> 4 === 0xe || type === COMMENT;

/** Stuffed zeros, restart marks and padding do not start a segment. */
const nextMarker = (jpeg: Uint8Array, from: number) => {
  for (let at = from; (at = jpeg.indexOf(MARKER, at)) >= 0; at++) {
    const type = jpeg[at + 1];
    if (type && type !== MARKER && type >> 3 !== 0xd0 >> 3) return at;
  }
  return jpeg.length;
};

const orientationSegment = (exif: Uint8Array) => {
  const orientation = readOrientation(exif);
  if (orientation === 1) return [];
  const body = [...tagBytes(EXIF_PREFIX), ...orientationOnly(orientation)];
  return [MARKER, APP1, ...bigEndian(2, body.length + 2), ...body];
};

/** Also drops what phones append: a second picture, or a motion photo's film. */
export const stripJpeg = (jpeg: Uint8Array) => {
  const view = viewOf(jpeg);
  const kept: ArrayLike<number>[] = [jpeg.subarray(0, 2)];
  let at = nextMarker(jpeg, 2);
  while (at + HEADER_LENGTH <= jpeg.length && jpeg[at + 1] !== END) {
    const type = jpeg[at + 1];
    const end = at + 2 + view.getUint16(at + 2);
    const next = nextMarker(jpeg, end);
    const label = tagAt(jpeg, at + HEADER_LENGTH, 12);
    if (!isNote(type) || NEEDED.test(label)) {
      kept.push(jpeg.subarray(at, type === SCAN ? next : end));
    } else if (type === APP1 && label.startsWith(EXIF_PREFIX)) {
      kept.push(orientationSegment(jpeg.subarray(at + HEADER_LENGTH, end)));
    }
    at = next;
  }
  return concatBytes([...kept, [MARKER, END]]);
};
