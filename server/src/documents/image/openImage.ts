import { isHeifCutShort } from "@right-click/common/pictures/heifBoxes";
import sharp, { type Sharp, type SharpOptions } from "sharp";
import { ApiError } from "@/apiError";
import { asBuffer, type ImageFormat } from "@/documents/format";
import { checkProgressiveSize } from "@/documents/image/decodingRoom";
import { tiffPagesOf } from "@/documents/image/tiffPages";
import { withProfile } from "@/documents/image/withProfile";
import { checkPixelCount, damagedFile } from "@/documents/refusals";
import type { Size } from "@/documents/source";

export type ImagePage = {
  bytes: Uint8Array;
  format: ImageFormat;
  index: number;
};

/** Its size is that of the upright picture with square pixels. */
export type OpenImage = Size & {
  /** Upright, but not yet resized to `width` and `height`. */
  image: Sharp;
  isGrey: boolean;
  hasAlpha: boolean;
};

/** Pixels as stored, and a pixel's height over its width. */
type Stored = {
  input: Uint8Array;
  options?: SharpOptions;
  pixelAspect?: number;
};

/** Beyond this, the two resolutions are a writer's slip and not a shape. */
const MAX_PIXEL_ASPECT = 4.5;

// Its cache would hold on to uploads after their requests end.
sharp.cache(false);

const fromRgba = ({
  data,
  width,
  height,
}: Size & { data: Uint8ClampedArray }): Stored => ({
  input: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
  options: { raw: { width, height, channels: 4 } },
});

/** Many writers end the last run-length row and then the picture; the decoder takes only the latter. */
const withoutLastRowEnd = (file: Buffer) => {
  const isRunLength = [1, 2].includes(file.readUInt32LE(30));
  if (!isRunLength || file.readUInt32BE(file.length - 4) !== 1) return file;
  return Buffer.concat([file.subarray(0, -4), file.subarray(-2)]);
};

const readBmp = async (file: Buffer): Promise<Stored> => {
  const hasShortHeader = file.readUInt32LE(14) < 40;
  checkPixelCount(
    hasShortHeader
      ? { width: file.readUInt16LE(18), height: file.readUInt16LE(20) }
      : { width: file.readInt32LE(18), height: Math.abs(file.readInt32LE(22)) },
  );
  const { decode } = await import("@cwasm/nsbmp");
  const pixelAspect = hasShortHeader
    ? 1
    : file.readInt32LE(38) / file.readInt32LE(42);
  return {
    ...fromRgba(decode(hasShortHeader ? file : withoutLastRowEnd(file))),
    pixelAspect,
  };
};

const readHeic = async (file: Buffer): Promise<Stored> => {
  if (isHeifCutShort(file)) throw damagedFile("HEIC image");
  const { decodeHeic } = await import("@right-click/common/pictures/heic");
  const { profile, ...pixels } = await decodeHeic(file, checkPixelCount);
  const { input, options } = fromRgba(pixels);
  if (!profile) return { input, options };
  return {
    input: await withProfile(
      sharp(input, { ...options, limitInputPixels: false }),
      profile,
    ),
  };
};

const readJpeg = (file: Buffer): Stored => {
  const hasDensities = file.toString("latin1", 6, 10) === "JFIF";
  const pixelAspect = hasDensities
    ? file.readUInt16BE(14) / file.readUInt16BE(16)
    : 1;
  return { input: file, pixelAspect };
};

const readPng = (file: Buffer): Stored => {
  const chunk = file
    .subarray(0, file.indexOf("IDAT"))
    .indexOf("\0\0\0\x09pHYs");
  const pixelAspect =
    chunk < 0
      ? 1
      : file.readUInt32BE(chunk + 8) / file.readUInt32BE(chunk + 12);
  return { input: file, pixelAspect };
};

const readTiff = (file: Buffer, index: number): Stored => {
  const { directory, pixelAspect } = tiffPagesOf(file)[index];
  return { input: file, options: { page: directory }, pixelAspect };
};

const asItIs = (file: Buffer): Stored => ({ input: file });

const readers: Record<
  ImageFormat,
  (file: Buffer, index: number) => Stored | Promise<Stored>
> = {
  AVIF: asItIs,
  BMP: readBmp,
  GIF: asItIs,
  HEIC: readHeic,
  JPEG: readJpeg,
  PNG: readPng,
  TIFF: readTiff,
  WebP: asItIs,
};

/** Stretches the coarser direction, so that no detail is lost. */
const withSquarePixels = ({ width, height }: Size, aspect = 1): Size => {
  const isPlausible = Math.max(aspect, 1 / aspect) <= MAX_PIXEL_ASPECT;
  if (!isPlausible) return { width, height };
  return {
    width: Math.round(width / Math.min(aspect, 1)),
    height: Math.round(height * Math.max(aspect, 1)),
  };
};

/** Hands one page of an image file to `use`. Bad data fails as a damaged file. */
export const withImage = async <Result>(
  { bytes, format, index }: ImagePage,
  use: (opened: OpenImage) => Promise<Result>,
): Promise<Result> => {
  try {
    const { input, options, pixelAspect } = await readers[format](
      asBuffer(bytes),
      index,
    );
    const image = sharp(input, {
      ...options,
      autoOrient: true,
      failOn: "truncated",
      limitInputPixels: false,
    });
    const stored = await image.metadata();
    const { channels, hasAlpha, orientation = 1 } = stored;
    checkPixelCount(stored);
    checkProgressiveSize(stored);
    const { width, height } = withSquarePixels(stored, pixelAspect);
    const isOnItsSide = orientation >= 5;
    const size = isOnItsSide
      ? { width: height, height: width }
      : { width, height };
    return await use({ ...size, image, isGrey: channels <= 2, hasAlpha });
  } catch (error) {
    throw error instanceof ApiError ? error : damagedFile(`${format} image`);
  }
};
