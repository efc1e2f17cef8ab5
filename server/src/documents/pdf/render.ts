import { compose, scale, translate } from "transformation-matrix";
import type { PlacedImage } from "@/documents/pdf/artwork";
import type { OpenPage } from "@/documents/pdf/openPage";
import { areaOf, heightOf, type Rect, widthOf } from "@/documents/rect";
import { type Picture, shrinkFactor } from "@/documents/source";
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

const BITMAP_FORMAT = { 1: 1, 3: 2 };
const RGB_ORDER = 0x10;
const WHITE = 0xffffffff;

const resolutionFor = (
  page: OpenPage,
  { region, images, hasVectors }: Subject,
) => {
  const largest = images.reduce(
    (most, { bounds }) => Math.max(most, areaOf(bounds)),
    0,
  );
  const major = images.filter(
    ({ bounds }) => areaOf(bounds) >= largest * MINOR_IMAGE_SHARE,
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

/** Draws one region of a page, as sharply as its pictures are and no more. */
export const render = (
  page: OpenPage,
  subject: Subject,
  channels: 1 | 3,
): Picture => {
  const { pdfium } = page;
  const { region } = subject;
  const resolution = resolutionFor(page, subject);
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
      BITMAP_FORMAT[channels],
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
      channels === 3 ? RGB_ORDER : 0,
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
