import { heightOf, widthOf } from "@right-click/common/page/geometry";
import type { Quad } from "@right-click/common/page/words";
import {
  perspectiveOnto,
  scaleCorners,
} from "@right-click/common/scan/corners";

import type { ByteSource } from "../bytes";
import { createPen, pixelsOf, redraw } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { encodeImage } from "../image/encodeImage";
import { fitWithin, scaleSize } from "../image/geometry";

/** An A4 page's height at 300 dpi. */
const MAX_SIDE = 3508;
const QUALITY = 85;

/** Each pixel of `flat` is blended from the four of the photo that lie around its place. */
const warp = (
  { data, width, height }: ImageData,
  corners: Quad,
  flat: ImageData,
) => {
  const toPhoto = perspectiveOnto(corners);
  const pixels = flat.data;
  for (let row = 0, out = 0; row < flat.height; row++) {
    for (let column = 0; column < flat.width; column++) {
      const place = toPhoto(
        (column + 0.5) / flat.width,
        (row + 0.5) / flat.height,
      );
      const x = Math.min(Math.max(place[0] - 0.5, 0), width - 1.001);
      const y = Math.min(Math.max(place[1] - 0.5, 0), height - 1.001);
      const right = x - Math.floor(x);
      const down = y - Math.floor(y);
      const start = (Math.floor(y) * width + Math.floor(x)) * 4;
      for (
        let at = start, below = at + width * 4;
        at < start + 4;
        at++, below++
      ) {
        const upper = data[at] + (data[at + 4] - data[at]) * right;
        const lower = data[below] + (data[below + 4] - data[below]) * right;
        pixels[out++] = upper + (lower - upper) * down;
      }
    }
  }
  return flat;
};

/** What lies within a photo's four corners, as a JPEG of a flat page. */
export const flattenPage = async ({
  source,
  corners,
}: {
  source: ByteSource;
  corners: Quad;
}) => {
  const photo = await decodeImage(source);
  const inPhoto = scaleCorners(corners, photo.width, photo.height);
  const natural = { width: widthOf(inPhoto), height: heightOf(inPhoto) };
  const size = fitWithin(natural, MAX_SIDE);
  // Shrunk first, because blending four pixels would skip over fine print.
  const pixels = pixelsOf(
    redraw(photo, scaleSize(photo, size.width / natural.width), "white"),
  );
  const pen = createPen(size);
  const flat = pen.createImageData(size.width, size.height);
  pen.putImageData(
    warp(pixels, scaleCorners(corners, pixels.width, pixels.height), flat),
    0,
    0,
  );
  return { ...size, jpeg: await encodeImage(pen.canvas, "jpeg", QUALITY) };
};
