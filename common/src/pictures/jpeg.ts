import { bigEndian, concatBytes, tagAt, tagBytes, viewOf } from "./binary";
import { EXIF_PREFIX, orientationOnly, readOrientation } from "./exif";

const MARKER = 0xff;
const [END, SCAN, APP1, COMMENT] = [0xd9, 0xda, 0xe1, 0xfe];
const HEADER_LENGTH = 4;
const PROFILE_LABEL = "ICC_PROFILE\0";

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

/** The segments up to the picture's end. A scan's segment runs on through its data. */
const segmentsOf = (jpeg: Uint8Array) => {
  const view = viewOf(jpeg);
  const segments: { type: number; label: string; bytes: Uint8Array }[] = [];
  let at = nextMarker(jpeg, 2);
  while (at + HEADER_LENGTH <= jpeg.length && jpeg[at + 1] !== END) {
    const type = jpeg[at + 1];
    const end = at + 2 + view.getUint16(at + 2);
    const next = nextMarker(jpeg, end);
    const label = tagAt(jpeg, at + HEADER_LENGTH, PROFILE_LABEL.length);
    const bytes = jpeg.subarray(at, type === SCAN ? next : end);
    segments.push({ type, label, bytes });
    at = next;
  }
  return segments;
};

/** Also drops what phones append: a second picture, or a motion photo's film. */
export const stripJpeg = (jpeg: Uint8Array) =>
  concatBytes([
    jpeg.subarray(0, 2),
    ...segmentsOf(jpeg).map(({ type, label, bytes }) => {
      if (!isNote(type) || NEEDED.test(label)) return bytes;
      const isExif = type === APP1 && label.startsWith(EXIF_PREFIX);
      return isExif ? orientationSegment(bytes.subarray(HEADER_LENGTH)) : [];
    }),
    [MARKER, END],
  ]);

/** The ICC colour profile, which is empty if there is none. */
export const profileOfJpeg = (jpeg: Uint8Array) =>
  concatBytes(
    segmentsOf(jpeg)
      .filter(({ label }) => label === PROFILE_LABEL)
      // Each part is led by its number and the count of parts.
      .map(({ bytes }) =>
        bytes.subarray(HEADER_LENGTH + PROFILE_LABEL.length + 2),
      ),
  );

/** Whether the file runs out before the marker that ends a picture. */
export const isJpegUnended = (jpeg: Uint8Array) => {
  const last = segmentsOf(jpeg).at(-1)?.bytes ?? jpeg;
  const end = last.byteOffset - jpeg.byteOffset + last.length;
  return jpeg[nextMarker(jpeg, end) + 1] !== END;
};
