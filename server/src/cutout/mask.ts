/** IS-Net sees a picture, and draws its mask, on a square of this side. */
export const maskSide = 1024;

export type MaskRequest = {
  modelFile: string;
  threads: number;
  /** The picture, squeezed to the square: red, green and blue for each pixel. */
  rgb: Uint8Array;
};
