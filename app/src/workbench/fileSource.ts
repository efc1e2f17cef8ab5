import { readBytes, readChunks, statEntry } from "@/files/read";

import type { ByteSource } from "./bytes";

/** Some of Android's providers report no size, and the file is not empty. */
const measure = async (path: string) => {
  let size = 0;
  await readChunks(path, ({ length }) => (size += length));
  return size;
};

export const fileSource = async (path: string): Promise<ByteSource> => {
  const { name, size } = await statEntry(path);
  return {
    name,
    size: size || (await measure(path)),
    read: (offset, length) => readBytes(path, offset, length),
  };
};
