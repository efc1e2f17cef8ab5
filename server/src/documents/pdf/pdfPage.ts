import { imagesOf, outlinesOf } from "@/documents/pdf/artwork";
import { withDrawnBullets } from "@/documents/pdf/drawnBullets";
import {
  asJpegScan,
  decodeJpegScan,
  type JpegScan,
} from "@/documents/pdf/jpegScan";
import { type OpenPage, withPage } from "@/documents/pdf/openPage";
import { withHeldPdf } from "@/documents/pdf/openPdf";
import { objectsOf } from "@/documents/pdf/pageObjects";
import { inkOf } from "@/documents/pdf/pdfInk";
import { render, resolutionFor } from "@/documents/pdf/render";
import { readTextLayer } from "@/documents/pdf/textLayer";
import {
  cornersOf,
  grow,
  heightOf,
  intersect,
  type Rect,
  rectAround,
  widthOf,
} from "@/documents/rect";
import type { InspectedSource, SourcePage } from "@/documents/source";

/** In points: what is thinner than this holds no legible text. */
const MIN_SIDE = 4;
const VECTOR_MARGIN = 12;

const isLegible = (rect: Rect) =>
  Math.min(widthOf(rect), heightOf(rect)) >= MIN_SIDE;

type Survey = SourcePage & { scan?: JpegScan };

const survey = (page: OpenPage, hasMasks: boolean): Survey => {
  const { pdfium, width, height } = page;
  const objects = objectsOf(page);
  const images = imagesOf(page, objects);
  const { layer, unneeded, drawnDoubts } = readTextLayer(page, objects, images);
  const { ink, marks } = inkOf(page, objects);
  const trusted = withDrawnBullets(layer.trusted, marks);
  const known = { width, height, layer: { ...layer, trusted }, ink };
  const whole = { left: 0, top: 0, right: width, bottom: height };

  const isAllDrawing =
    images.length === 0 && layer.trusted.length === 0 && objects.length > 0;
  const vectors = isAllDrawing
    ? [whole]
    : [...outlinesOf(page, objects), ...drawnDoubts];
  const places = [
    ...images.map(({ bounds }) => bounds),
    ...vectors.map((rect) => grow(rect, VECTOR_MARGIN)),
  ];
  const region = intersect(whole, rectAround(places.flatMap(cornersOf)));
  if (!isLegible(region)) return known;

  const hasVectors = vectors.length > 0;
  const resolution = resolutionFor(page, { region, images, hasVectors });
  const isOneImage =
    !hasVectors &&
    images.length === 1 &&
    objects.filter(({ kind }) => kind !== "text").length === 1;
  const scan =
    isOneImage &&
    !hasMasks &&
    asJpegScan(pdfium, images[0], region, resolution);
  if (scan) return { ...known, scan };

  // What is known is left out of the picture, so OCR cannot find it again.
  for (const object of unneeded) pdfium.FPDFPageObj_SetIsActive(object, false);
  return { ...known, picture: render(page, region, resolution) };
};

/** A page's own text, and a picture of whatever else on it may be text. */
export const loadPdfPage = async (
  source: InspectedSource,
  index: number,
): Promise<SourcePage> => {
  const { scan, ...page } = await withHeldPdf(source, (pdf) =>
    withPage(pdf, index, (opened) => survey(opened, source.hasMasks)),
  );
  return scan ? { ...page, picture: await decodeJpegScan(scan) } : page;
};
