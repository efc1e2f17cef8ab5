/** The image formats that can be written, with their files' endings. */
export const EXTENSIONS = {
  png: ".png",
  jpeg: ".jpg",
  bmp: ".bmp",
  tiff: ".tiff",
  gif: ".gif",
};

export type ImageFormat = keyof typeof EXTENSIONS;
