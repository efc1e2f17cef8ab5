import { littleEndian, tagBytes } from "@right-click/common/pictures/binary";
import { hasTransparency } from "../canvas";
import { firstChannels } from "./channels";

const [SHORT, LONG] = [3, 4];
/** The header, then what does not fit in a tag, then the tags, then pixels. */
const [DEPTHS_AT, TAGS_AT, PIXELS_AT] = [8, 16, 256];

const tag = (id: number, type: number, value: number, count = 1) => [
  ...littleEndian(2, id, type),
  ...littleEndian(4, count, value),
];

/** Baseline and uncompressed, with an alpha channel only if one is needed. */
export const encodeTiff = (pixels: ImageData) => {
  const { width, height } = pixels;
  const samples = hasTransparency(pixels) ? 4 : 3;
  const length = width * height * samples;
  const tags = Object.values({
    width: tag(256, LONG, width),
    height: tag(257, LONG, height),
    bitsPerSample: tag(258, SHORT, DEPTHS_AT, samples),
    uncompressed: tag(259, SHORT, 1),
    rgb: tag(262, SHORT, 2),
    stripOffset: tag(273, LONG, PIXELS_AT),
    samplesPerPixel: tag(277, SHORT, samples),
    rowsPerStrip: tag(278, LONG, height),
    stripLength: tag(279, LONG, length),
    ...(samples === 4 && { straightAlpha: tag(338, SHORT, 2) }),
  });
  const bytes = firstChannels(pixels, samples, PIXELS_AT);
  bytes.set([
    ...tagBytes("II*\0"),
    ...littleEndian(4, TAGS_AT),
    ...littleEndian(2, 8, 8, 8, 8, tags.length),
    ...tags.flat(),
  ]);
  return bytes;
};
