import { quantile, sum } from "@right-click/common/layout/lists";
import type { Point } from "@right-click/common/page/words";
import sharp from "sharp";
import type { Ribbon } from "@/ocr/ribbon";
import { type Band, toBands } from "@/ocr/tesseract/detect/bands";
import { chainMarks, isLetterLike } from "@/ocr/tesseract/detect/chains";
import { tiltOf } from "@/ocr/tesseract/detect/direction";
import { inkMask, type Plane } from "@/ink/inkMask";
import {
  eraseRules,
  heightOf,
  type Mark,
  marksOf,
  shapesOf,
  widthOf,
} from "@/ink/marks";
import type { Raster } from "@/pixels/raster";

/** Small print still has separate letters when a page is this many pixels across. */
const AMPLE_SIDE = 2200;
/** In heights of a letter. */
const RULE_LENGTH = 6;
const MAX_LETTER = 12;
const END_MARGIN = 0.5;
const SPINE_STEP = 2;
/** A ribbon's height over that of its letters. */
const ROOM = 1.5;

const greyOf = async (
  { data, ...raw }: Raster,
  factor: number,
): Promise<Plane> => {
  if (raw.channels === 1 && factor === 1) return { data, ...raw };
  const [width, height] = [
    Math.round(raw.width * factor),
    Math.round(raw.height * factor),
  ];
  const image = sharp(data, { raw, limitInputPixels: false }).resize(
    width,
    height,
    { fit: "fill" },
  );
  return {
    data: await image
      .extractChannel(raw.channels === 1 ? 0 : 1)
      .raw()
      .toBuffer(),
    width,
    height,
  };
};

/** The size of the letters that make up most of the page, specks aside. */
const letterSizeOf = (letters: Mark[]) => {
  const sizes = letters.map((mark) =>
    Math.min(
      Math.max(widthOf(mark), heightOf(mark)),
      1.6 * Math.min(widthOf(mark), heightOf(mark)),
    ),
  );
  const ample = quantile(sizes, 0.9);
  return quantile(
    sizes.filter((size) => size > ample / 3),
    0.5,
  );
};

const toRibbon = (
  { left, right, height, middleAt }: Band,
  angle: number,
  factor: number,
): Ribbon => {
  const [cos, sin] = [Math.cos(angle) / factor, Math.sin(angle) / factor];
  const start = left - END_MARGIN * height;
  const length = right + END_MARGIN * height - start;
  const steps = Math.ceil(length / (SPINE_STEP * height));
  const spine = Array.from({ length: steps + 1 }, (_, step): Point => {
    const along = start + (length * step) / steps;
    const across = middleAt(along);
    return [along * cos - across * sin, along * sin + across * cos];
  });
  return { spine, height: (height * ROOM) / factor };
};

/** Along a line, marks are many and close; across lines they are not. */
const densityOf = (bands: Band[]) =>
  sum(bands, ({ marks, left, right, height }) => {
    const inked = sum(marks, widthOf);
    return right - left < 3 * height
      ? 0
      : inked * Math.min(1, inked / (right - left)) ** 3;
  });

/**
 * Finds lines of text by chaining marks of ink, both along the page's tilt and
 * across it. The likelier set comes first.
 * Lines run rightwards or downwards.
 */
export const findTextLines = async (page: Raster): Promise<Ribbon[][]> => {
  const factor = Math.min(1, AMPLE_SIDE / Math.min(page.width, page.height));
  const grey = await greyOf(page, factor);
  const reach = Math.min(
    120,
    Math.max(60, Math.sqrt(grey.width * grey.height) / 20),
  );
  const mask = inkMask(grey, reach);
  const letters = marksOf(shapesOf(mask), 0).filter(isLetterLike);
  if (letters.length === 0) return [[]];
  const size = letterSizeOf(letters);
  const tilt = tiltOf(
    letters.filter(
      (mark) => Math.max(widthOf(mark), heightOf(mark)) > size / 2,
    ),
    size,
  );
  eraseRules(mask, RULE_LENGTH * size);
  const shapes = shapesOf(mask);
  return [tilt, tilt + Math.PI / 2]
    .map((angle) => {
      const marks = marksOf(shapes, angle).filter(
        (mark) => isLetterLike(mark) && heightOf(mark) < MAX_LETTER * size,
      );
      const bands = toBands(chainMarks(marks)).filter(
        ({ height, marks }) =>
          height >= (marks.length > 2 ? Math.max(5, 0.4 * size) : 0.7 * size),
      );
      return {
        density: densityOf(bands),
        ribbons: bands.map((band) => toRibbon(band, angle, factor)),
      };
    })
    .sort((a, b) => b.density - a.density)
    .map(({ ribbons }) => ribbons);
};
