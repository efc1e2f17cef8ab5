import type { ByteSource } from "@right-click/workbench/bytes";
import { readBytes, readChunks, statEntry } from "@/files/read";
import type { FileEntry } from "@/files/types";

/** Some of Android's providers report no size, and the file is not empty. */
const measure = async (path: string) => {
  let size = 0;
  await readChunks(path, ({ length }) => (size += length));
  return size;
};

/** For an entry whose details are at hand. */
export const sourceOf = async ({
  path,
  name,
  size,
}: FileEntry): Promise<ByteSource> => ({
  name,
  size: size || (await measure(path)),
  read: (offset, length) => readBytes(path, offset, length),
});

export const fileSource = async (path: string) =>
  sourceOf(await statEntry(path));
