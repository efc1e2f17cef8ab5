import { imageMeta } from "image-meta";

export const isAnimated = (bytes: Uint8Array) => {
  try {
    return imageMeta(bytes).animated === true;
  } catch {
    // The decoder will say what is wrong with it.
    return false;
  }
};
