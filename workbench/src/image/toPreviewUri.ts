import { hasTransparency, pixelsOf, toDataUri } from "./canvas";

/** Sharp on any screen, and small enough for a phone's image view. */
export const PREVIEW_SIDE = 2048;

export const toPreviewUri = (canvas: OffscreenCanvas) =>
  toDataUri(
    canvas,
    hasTransparency(pixelsOf(canvas)) ? "image/png" : "image/jpeg",
  );
