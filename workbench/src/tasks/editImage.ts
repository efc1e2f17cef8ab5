import { type ByteSource, readAll, type SaveOutput } from "../bytes";
import {
  drawRegion,
  penOf,
  type Picture,
  pixelsOf,
  redraw,
} from "../image/canvas";
import { decodePages } from "../image/decodeImage";
import { formatLike, saveImage } from "../image/encodeImage";
import type { ImageFormat } from "../image/formats";
import type { Rect } from "../image/geometry";
import { luminance } from "../image/luminance";
import { orient } from "../image/orient";

export type ImageEdit =
  | { type: "crop"; rect: Rect }
  | { type: "greyscale" }
  | { type: "orient"; exifOrientation: number };

type Input = {
  source: ByteSource;
  save: SaveOutput;
  edit?: ImageEdit;
  format?: ImageFormat;
  quality?: number;
};

/** WebKit's canvas has no `filter` to do it. */
const toGreyscale = (picture: Picture) => {
  const canvas = redraw(picture);
  const pixels = pixelsOf(canvas);
  const { data } = pixels;
  for (let at = 0; at < data.length; at += 4) {
    data[at] = data[at + 1] = data[at + 2] = luminance(data, at);
  }
  penOf(canvas).putImageData(pixels, 0, 0);
  return canvas;
};

const applyEdit = (picture: Picture, edit?: ImageEdit) => {
  if (!edit) return redraw(picture);
  if (edit.type === "crop") return drawRegion(picture, edit.rect);
  if (edit.type === "orient") return orient(picture, edit.exifOrientation);
  return toGreyscale(picture);
};

/** Saves a changed copy of each page, by default in the source's format. */
export const editImage = async ({ source, save, edit, ...options }: Input) => {
  const bytes = await readAll(source);
  for await (const page of decodePages(source.name, bytes)) {
    const canvas = applyEdit(page, edit);
    const format = options.format ?? formatLike(bytes, canvas);
    await saveImage(save, "", canvas, format, options.quality);
  }
};
