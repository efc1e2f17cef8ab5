import { type ByteSource, saveBytes, type SaveOutput } from "../bytes";
import type { AddNote } from "../errors";
import { readWhole } from "../image/assertWhole";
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
import { isAnimated } from "../image/isAnimated";
import { luminance } from "../image/luminance";
import { orient } from "../image/orient";
import { sniffFormat } from "../image/sniffFormat";

export type ImageEdit =
  | { type: "crop"; rect: Rect }
  | { type: "greyscale" }
  | { type: "orient"; exifOrientation: number };

type Input = {
  source: ByteSource;
  save: SaveOutput;
  note: AddNote;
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

/** The format in which the copy of an animation can still move, if any. */
const movingFormat = (bytes: Uint8Array, wanted?: ImageFormat) => {
  const own = sniffFormat(bytes);
  if (own !== "gif" && own !== "webp") return undefined;
  if (!wanted) return own;
  return wanted === "gif" ? wanted : undefined;
};

/** Saves a changed copy of each page, by default in the source's format. */
export const editImage = async ({
  source,
  save,
  note,
  edit,
  ...options
}: Input) => {
  const bytes = await readWhole(source);
  if (isAnimated(bytes)) {
    const format = movingFormat(bytes, options.format);
    if (format) {
      const { redrawAnimation } = await import("../image/encode/withMagick");
      const draw = (frame: Picture) => applyEdit(frame, edit);
      await saveBytes(
        save,
        `.${format}`,
        await redrawAnimation(bytes, draw, format),
      );
      return;
    }
    note("firstFrame", source.name);
  }
  for await (const page of decodePages(source.name, bytes)) {
    const canvas = applyEdit(page, edit);
    const format = options.format ?? formatLike(bytes, canvas);
    await saveImage(save, "", canvas, format, options.quality);
  }
};
