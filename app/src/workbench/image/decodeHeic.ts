import { all } from "heic-decode";

import type { Bytes } from "../bytes";

/** libheif applies the file's turns and crop itself. */
export const decodeHeic = async (bytes: Bytes) => {
  const frames = await all({ buffer: bytes });
  try {
    const { data, width, height } = await frames[0].decode();
    return await createImageBitmap(new ImageData(data, width, height));
  } finally {
    frames.dispose();
  }
};
