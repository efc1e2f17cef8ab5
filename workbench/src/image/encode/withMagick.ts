import {
  DitherMethod,
  GifDisposeMethod,
  ImageMagick,
  type IMagickImage,
  MagickFormat,
  MagickImage,
  MagickImageCollection,
  MagickReadSettings,
  QuantizeSettings,
} from "@imagemagick/magick-wasm";

import type { Bytes } from "../../bytes";
import { fillBehind, hasTransparency, type Picture, pixelsOf } from "../canvas";
import { magickLoaded, pixelsOfImage } from "../magick";

const PALETTE_SIZE = 256;
const HALF_OPAQUE = 128;

const toImage = ({ data, width, height }: ImageData) => {
  const raw = new MagickReadSettings({
    format: MagickFormat.Rgba,
    width,
    height,
    depth: 8,
  });
  return MagickImage.create(new Uint8Array(data.buffer), raw);
};

const fitsPalette = ({ data }: ImageData) => {
  const colours = new Set<number>();
  return new Uint32Array(data.buffer).every(
    (pixel) => colours.add(pixel).size <= PALETTE_SIZE,
  );
};

/** Colours that fit the palette stay exactly as they are. */
const withPalette = (pixels: ImageData, dither: DitherMethod) => {
  const image = toImage(pixels);
  if (!hasTransparency(pixels)) image.hasAlpha = false;
  const method = fitsPalette(pixels)
    ? { ditherMethod: DitherMethod.No, treeDepth: 8 }
    : { ditherMethod: dither };
  image.quantize(
    Object.assign(new QuantizeSettings(), { colors: PALETTE_SIZE }, method),
  );
  image.strip();
  return image;
};

/** A GIF's pixel is clear or solid, so one that is in between lies on white. */
const toGifFrame = (canvas: OffscreenCanvas) => {
  const original = pixelsOf(canvas).data;
  const pixels = pixelsOf(fillBehind(canvas));
  for (let at = 3; at < original.length; at += 4) {
    if (original[at] < HALF_OPAQUE) pixels.data.fill(0, at - 3, at + 1);
  }
  return withPalette(pixels, DitherMethod.FloydSteinberg);
};

const writeAll = (images: IMagickImage[], format: MagickFormat) => {
  const collection = MagickImageCollection.create();
  collection.push(...images);
  try {
    return collection.write(format, (bytes) => bytes.slice());
  } finally {
    collection.dispose();
  }
};

/** A PNG of at most 256 colours, which may be partly transparent. Dithering would make it larger again. */
export const palettePng = async (canvas: OffscreenCanvas) => {
  await magickLoaded;
  return writeAll(
    [withPalette(pixelsOf(canvas), DitherMethod.No)],
    MagickFormat.Png,
  );
};

export const ditheredGif = async (canvas: OffscreenCanvas) => {
  await magickLoaded;
  return writeAll([toGifFrame(canvas)], MagickFormat.Gif);
};

/** Draws each frame of a GIF or WebP anew, and keeps its timing. */
export const redrawAnimation = async (
  bytes: Bytes,
  draw: (frame: Picture) => OffscreenCanvas,
  format: "gif" | "webp",
) => {
  await magickLoaded;
  return ImageMagick.readCollection(bytes, async (frames) => {
    frames.coalesce();
    const drawn = [];
    for (const frame of frames) {
      const canvas = draw(await createImageBitmap(pixelsOfImage(frame)));
      const image =
        format === "gif" ? toGifFrame(canvas) : toImage(pixelsOf(canvas));
      image.animationDelay = frame.animationDelay;
      image.animationIterations = frame.animationIterations;
      image.gifDisposeMethod = GifDisposeMethod.Background;
      drawn.push(image);
    }
    return writeAll(
      drawn,
      format === "gif" ? MagickFormat.Gif : MagickFormat.WebP,
    );
  });
};
