/** Opaque 8-bit pixels, row after row, in memory that all workers share. */
export type Raster = {
  width: number;
  height: number;
  /** Grey, or red, green and blue. */
  channels: 1 | 3;
  data: Uint8Array;
};

export const createRaster = (
  width: number,
  height: number,
  channels: Raster["channels"],
): Raster => ({
  width,
  height,
  channels,
  data: new Uint8Array(new SharedArrayBuffer(width * height * channels)),
});
