import {
  concatTransformationMatrix,
  drawObject,
  PageSizes,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
  type PDFDocument,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { imageMeta } from "image-meta";

import type { FaxPicture } from "../../pictures/fax";
import { deflateImage, embedFax, embedJpeg } from "./embed";
import type { Size } from "./pageSpace";
import { embedPng } from "./png";

type Coded = { format: "jpeg" | "png"; bytes: Uint8Array } | FaxPicture;

/** One page's picture. A JPEG's EXIF orientation is honoured. */
export type Picture = Coded & {
  /** Dots per inch across the layout's width, where the source states it. */
  dpi?: number;
  /** Print to lay over it, at a sharpness of its own. */
  print?: Coded;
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

const embed = (document: PDFDocument, picture: Picture) => {
  if (picture.format === "fax") return embedFax(document, picture);
  if (picture.format === "png") return embedPng(document, picture.bytes);
  return embedJpeg(document, picture.bytes);
};

/** Draws print so that its paper hides nothing. */
const overprint = async ({ doc, node }: PDFPage, print: Coded) => {
  if (print.format === "fax")
    return [drawObject(node.newXObject("Print", embedFax(doc, print, true)))];
  return [
    setGraphicsState(
      node.newExtGState("Ink", doc.context.obj({ BM: "Darken" })),
    ),
    drawObject(node.newXObject("Print", await embed(doc, print))),
  ];
};

/** Sizes a blank page for the picture, which fills it; `size` is the picture's as it is shown. */
export const fillWithPicture = async (
  page: PDFPage,
  picture: Picture,
  size: Size,
  scale = pointsPerPixel(size, picture.dpi),
) => {
  const image = await embed(page.doc, picture);
  // What lies under print is mostly blank, on which JPEG spends many bytes.
  if (picture.print) deflateImage(page.doc, image);
  const orientation =
    (picture.format === "jpeg" && imageMeta(picture.bytes).orientation) || 1;
  const [width, height] = [size.width * scale, size.height * scale];
  page.setMediaBox(0, 0, width, height);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, 0, 0),
    concatTransformationMatrix(
      ...(ORIENTATIONS[orientation - 1] ?? ORIENTATIONS[0]),
    ),
    drawObject(page.node.newXObject("Picture", image)),
    ...(picture.print ? await overprint(page, picture.print) : []),
    popGraphicsState(),
  );
  return page;
};

export const addPicturePage = (
  document: PDFDocument,
  picture: Picture,
  size: Size,
): Promise<PDFPage> => fillWithPicture(document.addPage(), picture, size);
