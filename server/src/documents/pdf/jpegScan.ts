import sharp from "sharp";
import { compose, scale, translate } from "transformation-matrix";
import { asBuffer } from "@/documents/format";
import { toRaster } from "@/documents/image/imagePage";
import type { PlacedImage } from "@/documents/pdf/artwork";
import type { Pdfium } from "@/documents/pdf/pdfium";
import { heightOf, type Rect, shareWithin, widthOf } from "@/documents/rect";
import { damagedFile } from "@/documents/refusals";
import type { Picture } from "@/documents/source";

/** What most scanners make. Native code decodes it several times faster than PDFium. */
export type JpegScan = { jpeg: Uint8Array; bounds: Rect; resolution: number };

/** Calls a PDFium function twice: for the size of its answer, then for the answer. */
const bytesFrom = (
  pdfium: Pdfium,
  call: (pointer: number, size: number) => number,
) => {
  const size = call(0, 0);
  return pdfium.borrow(size + 1, (pointer) => {
    call(pointer, size);
    return pdfium.pdfium.HEAPU8.slice(pointer, pointer + size);
  });
};

/** PDFium does not tell whether an image has a mask, but its dictionary is always plain text. */
export const mayHaveMasks = (file: Buffer) =>
  file.includes("/SMask") || file.includes("/Mask");

/** An opaque image as a JPEG file, if the page shows exactly that: upright and whole. */
export const asJpegScan = (
  pdfium: Pdfium,
  { handle, bounds, placement: { a, b, c, d } }: PlacedImage,
  region: Rect,
  resolution: number,
): JpegScan | undefined => {
  const isUpright = a > 0 && d < 0 && Math.abs(b) + Math.abs(c) < 0.01;
  const isClipped =
    pdfium.FPDFClipPath_CountPaths(pdfium.FPDFPageObj_GetClipPath(handle)) > 0;
  if (!isUpright || isClipped || shareWithin(bounds, region) < 0.995)
    return undefined;
  const filter = bytesFrom(pdfium, (name, size) =>
    pdfium.FPDFImageObj_GetImageFilter(handle, 0, name, size),
  );
  if (asBuffer(filter).toString() !== "DCTDecode\0") return undefined;
  const jpeg = bytesFrom(pdfium, (data, size) =>
    pdfium.FPDFImageObj_GetImageDataRaw(handle, data, size),
  );
  return { jpeg, bounds, resolution };
};

export const decodeJpegScan = async ({
  jpeg,
  bounds,
  resolution,
}: JpegScan): Promise<Picture> => {
  const [width, height] = [widthOf(bounds), heightOf(bounds)].map((points) =>
    Math.max(1, Math.round(points * resolution)),
  );
  const image = sharp(jpeg, { failOn: "none", ignoreIcc: true });
  const raster = await image
    .metadata()
    .then(({ channels }) =>
      toRaster(image, { width, height, channels: channels === 1 ? 1 : 3 }),
    )
    .catch(() => Promise.reject(damagedFile("page's picture")));
  const toPage = compose(
    translate(bounds.left, bounds.top),
    scale(widthOf(bounds) / width, heightOf(bounds) / height),
  );
  return { raster, toPage };
};
