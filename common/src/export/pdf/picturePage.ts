import {
  concatTransformationMatrix,
  drawObject,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { imageMeta } from "image-meta";

import type { Size } from "./pageSpace";
import { embedPng } from "./png";

/** One page's picture. A JPEG's EXIF orientation is honoured. */
export type Picture = {
  format: "jpeg" | "png";
  bytes: Uint8Array;
  /** Dots per inch across the layout's width, where the source states it. */
  dpi?: number;
};

type Matrix = Parameters<typeof concatTransformationMatrix>;

/** How each EXIF orientation, from 1 to 8, lays a picture on a unit square. */
const ORIENTATIONS: Matrix[] = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, -1, 1, 0, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, 1, -1, 0, 1, 0],
];
const SCREEN_DPI = 96;
/** The longest side of a page that PDF viewers accept, in points. */
const LONGEST_SIDE = 14_400;

/** Cameras claim a screen's resolution, which would make a photo a poster. */
const pointsPerPixel = ({ width, height }: Size, dpi = SCREEN_DPI) =>
  Math.min(
    72 / Math.max(dpi, SCREEN_DPI),
    dpi > SCREEN_DPI ? Infinity : PageSizes.A4[0] / Math.min(width, height),
    LONGEST_SIDE / Math.max(width, height),
  );

/** Adds a page that the picture fills; `size` is the picture's as it is shown. */
export const addPicturePage = async (
  document: PDFDocument,
  { format, bytes, dpi }: Picture,
  size: Size,
): Promise<PDFPage> => {
  const isJpeg = format === "jpeg";
  const image = isJpeg
    ? (await document.embedJpg(bytes)).ref
    : await embedPng(document, bytes);
  const orientation = (isJpeg && imageMeta(bytes).orientation) || 1;
  const scale = pointsPerPixel(size, dpi);
  const [width, height] = [size.width * scale, size.height * scale];
  const page = document.addPage([width, height]);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, 0, 0),
    concatTransformationMatrix(
      ...(ORIENTATIONS[orientation - 1] ?? ORIENTATIONS[0]),
    ),
    drawObject(page.node.newXObject("Picture", image)),
    popGraphicsState(),
  );
  return page;
};
