import { createRaster, type Raster } from "@/pixels/raster";

/** Like a raster, with one more byte a pixel for its opacity. */
type SeeThrough = Raster;

const HALF = 128;
/** Fewer outline pixels than this share are specks, and not lettering. */
const STRAY_SHARE = 0.1;

/**
 * The grey that sets off whatever borders on transparency: white behind dark
 * lettering, black behind light, and mid-grey behind both.
 */
const contrastingGround = ({ data, channels }: SeeThrough) => {
  const step = channels + 1;
  const green = channels >> 1;
  let outline = 0;
  let light = 0;
  for (let at = step; at < data.length; at += step) {
    if (data[at + channels] < HALF || data[at - 1] >= HALF) continue;
    outline += 1;
    if (data[at + green] > 1.4 * HALF) light += 1;
  }
  if (light <= outline * STRAY_SHARE) return 255;
  return light >= outline * (1 - STRAY_SHARE) ? 0 : HALF;
};

/** Lays a picture with transparency on a ground that keeps its text visible. */
export const flatten = (picture: SeeThrough): Raster => {
  const { data, width, height, channels } = picture;
  const ground = contrastingGround(picture);
  const raster = createRaster(width, height, channels);
  const flat = raster.data;
  for (let from = 0, to = 0; from < data.length; from += channels + 1) {
    const opacity = data[from + channels];
    const behind = ground * (255 - opacity);
    for (let channel = 0; channel < channels; channel++)
      flat[to++] =
        ((data[from + channel] * opacity + behind + 128) * 257) >> 16;
  }
  return raster;
};
