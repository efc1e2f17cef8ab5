/** By name, the images that `decodeImage` reads. */
export const isImageName = (name: string) =>
  /\.(avif|bmp|gif|hei[cf]|ico|jfif|jpe?g|png|tiff?|webp)$/i.test(name);

export const isPdfName = (name: string) => /\.pdf$/i.test(name);

export const isOfficeName = (name: string) => /\.(docx|pptx|xlsx)$/i.test(name);
