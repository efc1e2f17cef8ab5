import { quantile, sum } from "@right-click/common/layout/lists";
import type { Point } from "@right-click/common/page/words";
import clamp from "lodash/clamp.js";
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
/** Ink is judged against the paper within this share of the page, in these bounds of pixels. */
const PAPER_REACH = { share: 1 / 20, least: 60, most: 120 };
/** A mark below this share of the larger letters is a dot or a speck. */
const SPECK_SHARE = 1 / 3;
/** Smaller letters run together, so such a page is searched at twice the size. */
const LEAST_LETTER_PIXELS = 11;
const MOST_PIXELS = 8_000_000;
/** Lines this many times tighter one way than the other need no trial of the other. */
const CLEAR_DIRECTION = 2;
/** In heights of a letter. */
const TIGHT_GAP = 0.4;
const RULE_LENGTH = 6;
const MAX_LETTER = 12;
const MAX_VOTING_LETTER = 3;
/** A mark or two must be taller than a line of them, or they are specks. */
const LEAST_HEIGHT = { line: 0.4, lone: 0.7 };
/** In heights of a line. */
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
    sizes.filter((size) => size > ample * SPECK_SHARE),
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

/** Letters stand closer along a line than across lines, so they make longer unbroken stretches. */
const tightnessOf = (chains: Mark[][], size: number) =>
  sum(chains, (marks) => {
    let [total, end] = [0, -Infinity];
    for (const mark of marks) {
      if (Math.max(widthOf(mark), heightOf(mark)) > MAX_VOTING_LETTER * size)
        continue;
      if (mark.left - end < TIGHT_GAP * size)
        total += Math.max(0, mark.right - end);
      end = Math.max(end, mark.right);
    }
    return total;
  });

const inkAt = async (page: Raster, factor: number) => {
  const grey = await greyOf(page, factor);
  const reach = clamp(
    Math.sqrt(grey.width * grey.height) * PAPER_REACH.share,
    PAPER_REACH.least,
    PAPER_REACH.most,
  );
  const mask = inkMask(grey, reach);
  const letters = marksOf(shapesOf(mask), 0).filter(isLetterLike);
  return { mask, letters, size: letterSizeOf(letters), factor };
};

/** The ink of a page, at a resolution that keeps its letters apart. */
const inkOf = async (page: Raster) => {
  const ink = await inkAt(
    page,
    Math.min(1, AMPLE_SIDE / Math.min(page.width, page.height)),
  );
  if (ink.letters.length === 0 || ink.size >= LEAST_LETTER_PIXELS) return ink;
  const ample = Math.sqrt(MOST_PIXELS / (page.width * page.height));
  const factor = Math.min(2 * ink.factor, Math.max(1, ample));
  return factor > ink.factor ? inkAt(page, factor) : ink;
};

/**
 * Finds lines of text by chaining marks of ink, both along the page's tilt and
 * across it. The likelier set comes first, or alone if there is no doubt and not `needsBoth`.
 * Lines run rightwards or downwards.
 */
export const findTextLines = async ({
  page,
  needsBoth,
}: {
  page: Raster;
  needsBoth: boolean;
}): Promise<Ribbon[][]> => {
  const { mask, letters, size, factor } = await inkOf(page);
  if (letters.length === 0) return [[]];
  const tilt = tiltOf(
    letters.filter(
      (mark) => Math.max(widthOf(mark), heightOf(mark)) > size / 2,
    ),
    size,
  );
  eraseRules(mask, RULE_LENGTH * size);
  const shapes = shapesOf(mask);
  const [likely, crosswise] = [tilt, tilt + Math.PI / 2]
    .map((angle) => {
      const chains = chainMarks(
        marksOf(shapes, angle).filter(
          (mark) => isLetterLike(mark) && heightOf(mark) < MAX_LETTER * size,
        ),
      );
      return { angle, chains, tightness: tightnessOf(chains, size) };
    })
    .sort((a, b) => b.tightness - a.tightness);
  const isClear = likely.tightness > CLEAR_DIRECTION * crosswise.tightness;
  return (isClear && !needsBoth ? [likely] : [likely, crosswise]).map(
    ({ angle, chains }) =>
      toBands(chains)
        .filter(
          ({ height, marks }) =>
            height >= LEAST_HEIGHT[marks.length > 2 ? "line" : "lone"] * size,
        )
        .map((band) => toRibbon(band, angle, factor)),
  );
};
