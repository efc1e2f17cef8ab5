/** How bright the RGBA pixel at an offset looks, by Rec. 709's weights. */
export const luminance = (data: Uint8ClampedArray, at: number) =>
  (54 * data[at] + 183 * data[at + 1] + 19 * data[at + 2]) >> 8;
