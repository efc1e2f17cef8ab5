import { littleEndian, tagBytes } from "@right-click/common/pictures/binary";

const [FILE_HEADER, V5_HEADER] = [14, 124];
const RGBA_MASKS = [0xff, 0xff00, 0xff0000, 0xff000000];

/** A BMP is the cheapest way to hand a browser pixels with their profile. */
const wrapInBitmapFile = (pixels: ImageData, profile: Uint8Array) => {
  const { data, width, height } = pixels;
  const start = FILE_HEADER + V5_HEADER;
  const header = [
    ...tagBytes("BM"),
    ...littleEndian(4, start + data.length + profile.length, 0, start),
    ...littleEndian(4, V5_HEADER, width, -height),
    ...littleEndian(2, 1, 32),
    ...littleEndian(4, 3, data.length, 0, 0, 0, 0, ...RGBA_MASKS),
    ...tagBytes("DEBM"),
    ...new Uint8Array(48),
    ...littleEndian(4, 4, V5_HEADER + data.length, profile.length, 0),
  ];
  return new Blob([new Uint8Array(header), data, profile.slice()]);
};

/** Makes a picture of decoded RGB pixels, converted from their ICC profile. */
export const fromPixels = (pixels: ImageData, profile?: Uint8Array) =>
  createImageBitmap(profile ? wrapInBitmapFile(pixels, profile) : pixels);
