import { compose, scale, translate } from "transformation-matrix";
import type { PlacedImage } from "@/documents/pdf/artwork";
import type { OpenPage } from "@/documents/pdf/openPage";
import { areaOf, heightOf, type Rect, widthOf } from "@/documents/rect";
import { type Picture, shrinkFactor, type Size } from "@/documents/source";
import { createRaster } from "@/pixels/raster";

type Subject = {
  region: Rect;
  images: PlacedImage[];
  /** Something besides the images needs reading, and has no resolution of its own. */
  hasVectors: boolean;
};

/** Resolutions are in pixels a point. */
const VECTOR_RESOLUTION = 250 / 72;
const MAX_RESOLUTION = 400 / 72;
/** A very small page may go past the maximum until its longer side is this. */
const SMALL_PAGE_PIXELS = 2400;
/** An image under this share of the largest has no say in the resolution. */
const MINOR_IMAGE_SHARE = 0.1;
/** An image this small is a fill, whose shape may come from a finer mask. */
const FILL_PIXELS = 64;

/** PDFium's kind of bitmap, by its number of channels. */
const BITMAP_KINDS = { 1: 1, 3: 2 };
const RED_FIRST = 0x10;
const WHITE = 0xffffffff;

/** As sharp as the region's main pictures, within what reading can use. */
export const resolutionFor = (
  page: Size,
  { region, images, hasVectors }: Subject,
) => {
  const largest = images.reduce(
    (most, { bounds }) => Math.max(most, areaOf(bounds)),
    0,
  );
  const major = images.filter(
    ({ bounds, width, height }) =>
      areaOf(bounds) >= largest * MINOR_IMAGE_SHARE &&
      width * height > FILL_PIXELS,
  );
  const floor =
    hasVectors || major.length < images.length ? VECTOR_RESOLUTION : 0;
  const ceiling = Math.max(
    MAX_RESOLUTION,
    SMALL_PAGE_PIXELS / Math.max(page.width, page.height),
  );
  const wanted = Math.min(
    ceiling,
    major.reduce((most, { resolution }) => Math.max(most, resolution), floor),
  );
  return (
    wanted *
    shrinkFactor({
      width: widthOf(region) * wanted,
      height: heightOf(region) * wanted,
    })
  );
};

/** Draws one region of a page in grey or colour, at `resolution` pixels a point. */
export const render = (
  page: OpenPage,
  region: Rect,
  resolution: number,
  channels: 1 | 3 = 1,
): Picture => {
  const { pdfium } = page;
  const toPixels = (points: number) => Math.round(points * resolution);
  const [left, top] = [region.left, region.top].map(toPixels);
  const [width, height, pageWidth, pageHeight] = [
    widthOf(region),
    heightOf(region),
    page.width,
    page.height,
  ].map((points) => Math.max(1, toPixels(points)));
  const raster = createRaster(width, height, channels);
  pdfium.borrow(raster.data.length, (pixels) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(
      width,
      height,
      BITMAP_KINDS[channels],
      pixels,
      width * channels,
    );
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      page.page,
      -left,
      -top,
      pageWidth,
      pageHeight,
      0,
      channels === 3 ? RED_FIRST : 0,
    );
    pdfium.FPDFBitmap_Destroy(bitmap);
    raster.data.set(
      pdfium.pdfium.HEAPU8.subarray(pixels, pixels + raster.data.length),
    );
  });
  const toPage = compose(
    scale(page.width / pageWidth, page.height / pageHeight),
    translate(left, top),
  );
  return { raster, toPage };
};
