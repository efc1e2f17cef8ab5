import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";

export type Size = { width: number; height: number };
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

/** Draws a whole picture at a size, over a colour if one is given. */
export const redraw = (picture: Picture, size: Size, backdrop?: string) => {
  const pen = createPen(size);
  if (backdrop) {
    pen.fillStyle = backdrop;
    pen.fillRect(0, 0, size.width, size.height);
  }
  pen.drawImage(picture, 0, 0, size.width, size.height);
  return pen.canvas;
};

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The same shape with no side over `maxSide`, and never enlarged. */
export const fitWithin = (size: Size, maxSide: number) =>
  scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));

export const pixelsOf = (canvas: OffscreenCanvas) =>
  (canvas.getContext("2d") as Pen).getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );

export const encodeCanvas = async (
  canvas: OffscreenCanvas,
  options: ImageEncodeOptions,
): Promise<Bytes> =>
  new Uint8Array(await (await canvas.convertToBlob(options)).arrayBuffer());

/** What an `Image` can show on any platform. WebKit makes a PNG instead. */
export const toDataUri = async (
  canvas: OffscreenCanvas,
  type: "image/jpeg" | "image/webp",
) => {
  const reader = new FileReader();
  reader.readAsDataURL(await canvas.convertToBlob({ type, quality: 0.9 }));
  await new Promise((resolve) => (reader.onload = resolve));
  return reader.result as string;
};
