import type { Cleaning, Paper } from "@right-click/common/api/ocr";
import type { Picture } from "@right-click/common/export/pdf/picturePage";
import { wordsIn } from "@right-click/common/page/runs";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Point, Quad } from "@right-click/common/page/words";
import { scaleCorners } from "@right-click/common/scan/corners";
import clamp from "lodash/clamp.js";
import { develop } from "@/clean/develop";
import { findSheet, type Sheet } from "@/clean/findSheet";
import type { Mapping } from "@/clean/guides";
import { splitAtGutter } from "@/clean/gutter";
import { mapWords, setLevel } from "@/clean/mapWords";
import { placeOnPaper, type Placing } from "@/clean/paperSize";
import { flatPage } from "@/clean/resample";
import { surveyPage } from "@/clean/survey";
import { heightOf, type Rect, widthOf } from "@/documents/rect";
import type { Size } from "@/documents/source";
import type { Raster } from "@/pixels/raster";

/** `corners` are shares of the picture's width and height. */
export type CleanOptions = { clean: Cleaning; paper?: Paper; corners?: Quad };

/** A page's pixels, and the resolution that their file states. */
export type Photo = { raster: Raster; dpi?: number };

/** Print is enlarged until it is this many pixels high, so that sharpening can bring out its strokes. */
const AMPLE_TEXT = 30;
const MOST_ENLARGEMENT = 1.5;
/** A camera's pixels past this many show only the paper's grain. */
const AMPLE_PIXELS = 4_000_000;

/** A fax has no greys for enlarging to bring out. */
const isTwoTone = ({ data }: Raster) =>
  data.every((value) => value === 0 || value === 255);

const scaled = ({ width, height }: Size, factor: number) => ({
  width: width * factor,
  height: height * factor,
});

/** How an area of the sheet lies in the pixels of its page. Whole offsets leave an upright scan's pixels as they are. */
const frameOf = (
  sheet: Sheet,
  area: Rect,
  placing: Placing,
  pixelsAPoint: number,
) => {
  const [page, inner] = [placing.page, placing.sheet].map((size) =>
    scaled(size, pixelsAPoint),
  );
  const size = {
    width: Math.max(2, Math.round(page.width)),
    height: Math.max(2, Math.round(page.height)),
  };
  const [left, top] = [
    page.width - inner.width,
    page.height - inner.height,
  ].map((spare) => Math.round(spare / 2));
  const [across, down] = [
    inner.width / widthOf(area),
    inner.height / heightOf(area),
  ];
  const toPixels: Mapping = (point) => {
    const [x, y] = sheet.flatten(point);
    return [left + (x - area.left) * across, top + (y - area.top) * down];
  };
  const toPhoto: Mapping = ([x, y]) =>
    sheet.toPhoto([
      area.left + (x - left) / across,
      area.top + (y - top) / down,
    ]);
  const withinSheet: Mapping = ([x, y]) => [
    clamp(x, left, left + inner.width),
    clamp(y, top, top + inner.height),
  ];
  return { size, toPixels, toPhoto, withinSheet };
};

const cleanArea = async (
  { raster, dpi }: Photo,
  found: PageWords,
  sheet: Sheet,
  area: Rect,
  { clean, paper = "a4" }: CleanOptions,
): Promise<{ picture: Picture; words: PageWords }> => {
  const { isScan, outline, textHeight } = sheet;
  const size = { width: widthOf(area), height: heightOf(area) };
  const own = isScan && dpi && scaled(size, 72 / dpi);
  const placing = own
    ? { page: own, sheet: own }
    : placeOnPaper(size, paper, sheet.slack);
  const ample = Math.sqrt(AMPLE_PIXELS / (size.width * size.height));
  const enlargement = Math.min(
    isTwoTone(raster) ? 1 : clamp(AMPLE_TEXT / textHeight, 1, MOST_ENLARGEMENT),
    Math.max(ample, isScan ? 1 : Math.min(1, AMPLE_TEXT / textHeight)),
  );
  const pixelsAPoint = (enlargement * size.width) / placing.sheet.width;
  const frame = frameOf(sheet, area, placing, pixelsAPoint);

  const flat = flatPage(raster, frame.size, frame.toPhoto, enlargement);
  const words = mapWords({ ...found, rotation: 0 }, frame.toPixels, frame.size);
  const surveying = surveyPage(flat, {
    words: wordsIn(words.runs).map(({ box }) => box),
    pictures: words.ink?.pictures ?? [],
    border: outline.sides
      .flat()
      .map(({ point }) => frame.withinSheet(frame.toPixels(point))),
    textHeight: textHeight * enlargement,
    isScan,
  });
  const [survey, grey] = await Promise.all([surveying, flat.draw(1, "grey")]);
  const toPoints = ([x, y]: Point): Point => [
    x / pixelsAPoint,
    y / pixelsAPoint,
  ];
  return {
    picture: await develop(flat, grey, survey, clean, 72 * pixelsAPoint),
    words: setLevel(mapWords(words, toPoints, placing.page)),
  };
};

/** What a flatbed would have made of the paper in a picture, with the words that were `read` on it carried over. */
export const cleanPhoto = async (
  photo: Photo,
  read: PageWords,
  options: CleanOptions,
) => {
  const { raster } = photo;
  const { width, height } = raster;
  const found = mapWords(
    read,
    ([x, y]) => [(x * width) / read.width, (y * height) / read.height],
    raster,
  );
  const sheet = await findSheet(
    raster,
    found,
    options.corners && scaleCorners(options.corners, width, height),
  );
  const pages = [];
  for (const area of splitAtGutter(
    raster,
    sheet,
    wordsIn(found.runs).map(({ box }) => box),
  ))
    pages.push(await cleanArea(photo, found, sheet, area, options));
  const corners = sheet.outline.corners.map(([x, y]) => [
    clamp(x / width, 0, 1),
    clamp(y / height, 0, 1),
  ]) as Quad;
  return { pages, corners };
};
