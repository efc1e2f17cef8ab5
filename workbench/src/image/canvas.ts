import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { centredRect, type Rect, type Size } from "./geometry";

export type Picture = ImageBitmap | OffscreenCanvas;
export type Pen = OffscreenCanvasRenderingContext2D;

/** A blank canvas, by its context: `pen.canvas` is the picture. */
export const createPen = ({ width, height }: Size): Pen => {
  // Every canvas here is read back, which is slow from a GPU's memory.
  const pen = new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  });
  if (!pen) throw new WorkbenchError("imageTooLarge", { width, height });
  pen.imageSmoothingQuality = "high";
  return pen;
};

export const penOf = (canvas: OffscreenCanvas) =>
  canvas.getContext("2d") as Pen;

export const pixelsOf = (canvas: OffscreenCanvas) =>
  penOf(canvas).getImageData(0, 0, canvas.width, canvas.height);

export const hasTransparency = ({ data }: ImageData) => {
  for (let at = 3; at < data.length; at += 4) if (data[at] < 255) return true;
  return false;
};

/** Paints behind what the canvas already holds. */
export const fillBehind = (
  canvas: OffscreenCanvas,
  fill: string | CanvasGradient = "white",
) => {
  const pen = penOf(canvas);
  pen.globalCompositeOperation = "destination-over";
  pen.fillStyle = fill;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  return canvas;
};

/** Draws a part of a picture at a size, which is the part's own by default. */
export const drawRegion = (picture: Picture, from: Rect, size: Size = from) => {
  const pen = createPen(size);
  const { x, y, width, height } = from;
  pen.drawImage(picture, x, y, width, height, 0, 0, size.width, size.height);
  return pen.canvas;
};

/** Fills a size with the middle of a picture, keeping its shape. */
export const drawCovering = (picture: Picture, size: Size) =>
  drawRegion(picture, centredRect(picture, size.width / size.height), size);

export const encodeCanvas = async (
  canvas: OffscreenCanvas,
  options: ImageEncodeOptions,
): Promise<Bytes> =>
  new Uint8Array(await (await canvas.convertToBlob(options)).arrayBuffer());

/** What an `Image` can show on any platform. WebKit writes WebP as PNG. */
export const toDataUri = async (
  canvas: OffscreenCanvas,
  type: "image/jpeg" | "image/png" | "image/webp",
) => {
  const reader = new FileReader();
  reader.readAsDataURL(await canvas.convertToBlob({ type, quality: 0.9 }));
  await new Promise((resolve) => (reader.onload = resolve));
  return reader.result as string;
};

/** Draws a whole picture at a size, over a colour if one is given. */
export const redraw = (
  picture: Picture,
  size: Size = picture,
  backdrop?: string,
) => {
  const { width, height } = picture;
  const canvas = drawRegion(picture, { x: 0, y: 0, width, height }, size);
  return backdrop ? fillBehind(canvas, backdrop) : canvas;
};
