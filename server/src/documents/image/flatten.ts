import type { Size } from "@/documents/source";
import { createRaster, type Raster } from "@/pixels/raster";

const HALF = 128;
const LIGHT = 180;
/** Fewer outline pixels than this share are specks, and not lettering. */
const STRAY_SHARE = 0.1;

/**
 * The grey that sets off whatever borders on transparency: white behind dark
 * lettering, black behind light, and mid-grey behind both.
 */
const contrastingGround = (rgba: Uint8Array) => {
  let outline = 0;
  let light = 0;
  for (let at = 4; at < rgba.length; at += 4) {
    if (rgba[at + 3] < HALF || rgba[at - 1] >= HALF) continue;
    outline += 1;
    if (rgba[at + 1] > LIGHT) light += 1;
  }
  if (light <= outline * STRAY_SHARE) return 255;
  return light >= outline * (1 - STRAY_SHARE) ? 0 : HALF;
};

/** Lays a picture with transparency on a ground that keeps its text visible. */
export const flatten = (rgba: Uint8Array, { width, height }: Size): Raster => {
  const ground = contrastingGround(rgba);
  const raster = createRaster(width, height, 3);
  const rgb = raster.data;
  for (let from = 0, to = 0; from < rgba.length; from += 4) {
    const opacity = rgba[from + 3];
    if (opacity === 255) {
      rgb[to++] = rgba[from];
      rgb[to++] = rgba[from + 1];
      rgb[to++] = rgba[from + 2];
      continue;
    }
    const behind = ground * (255 - opacity) + HALF;
    for (let channel = 0; channel < 3; channel++)
      rgb[to++] = (rgba[from + channel] * opacity + behind) / 255;
  }
  return raster;
};
