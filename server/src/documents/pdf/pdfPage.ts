import { imagesOf, outlinesOf } from "@/documents/pdf/artwork";
import { type OpenPage, withPage } from "@/documents/pdf/openPage";
import { withPdf } from "@/documents/pdf/openPdf";
import { objectsOf } from "@/documents/pdf/pageObjects";
import { render } from "@/documents/pdf/render";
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
import type { Source, SourcePage } from "@/documents/source";

/** In points: what is thinner than this holds no legible text. */
const MIN_SIDE = 4;
const VECTOR_MARGIN = 12;

const isLegible = (rect: Rect) =>
  Math.min(widthOf(rect), heightOf(rect)) >= MIN_SIDE;

const readPage = (page: OpenPage): SourcePage => {
  const { pdfium, width, height } = page;
  const objects = objectsOf(page);
  const images = imagesOf(page, objects);
  const { layer, trustedObjects } = readTextLayer(page, objects, images);
  const whole = { left: 0, top: 0, right: width, bottom: height };

  const isAllDrawing =
    images.length === 0 && layer.trusted.length === 0 && objects.length > 0;
  const vectors = isAllDrawing
    ? [whole]
    : [
        ...outlinesOf(page, objects),
        ...layer.doubted
          .flatMap(({ words }) => words)
          .filter((word) => !word.isInvisible)
          .map(({ box }) => rectAround(box)),
      ];
  const places = [
    ...images.map(({ bounds }) => bounds),
    ...vectors.map((rect) => grow(rect, VECTOR_MARGIN)),
  ];
  const region = intersect(whole, rectAround(places.flatMap(cornersOf)));
  if (!isLegible(region)) return { width, height, layer };

  // What is known is left out of the picture, so OCR cannot find it again.
  for (const object of trustedObjects)
    pdfium.FPDFPageObj_SetIsActive(object, false);
  const picture = render(
    page,
    { region, images, hasVectors: vectors.length > 0 },
    1,
  );
  return { width, height, layer, picture };
};

/** A page's own text, and a picture of whatever else on it may be text. */
export const loadPdfPage = (
  source: Source,
  index: number,
): Promise<SourcePage> =>
  withPdf(source, (pdf) => withPage(pdf, index, readPage));
