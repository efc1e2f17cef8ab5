/**
 * Runs work, and tells whether a picture failed to decode meanwhile: the renderer
 * leaves its place empty and says nothing. An SVG has a PNG to fall back on.
 */
export const watchPictures = async <Result>(work: () => Promise<Result>) => {
  const decode = globalThis.createImageBitmap;
  /** By size, since the renderer may try a picture again in a new blob. */
  const undecoded = new Set<unknown>();
  globalThis.createImageBitmap = async (
    image: ImageBitmapSource,
    ...rest: unknown[]
  ) => {
    const size =
      image instanceof Blob && !image.type.includes("svg")
        ? image.size
        : undefined;
    try {
      const picture = (await Reflect.apply(decode, globalThis, [
        image,
        ...rest,
      ])) as ImageBitmap;
      undecoded.delete(size);
      return picture;
    } catch (error) {
      if (size !== undefined) undecoded.add(size);
      throw error;
    }
  };
  try {
    return { result: await work(), lacksPicture: undecoded.size > 0 };
  } finally {
    globalThis.createImageBitmap = decode;
  }
};
