import { disk } from "@/files/disk";
import { mimeTypeOf } from "@/files/names";
import { statEntry } from "@/files/read";

/** The file in the platform's own form, without reading it into memory. */
export const exposeFile = async (path: string) => {
  const { name, size } = await statEntry(path);
  const data = await disk.expose(path);
  return { name, size, mimeType: mimeTypeOf(name), data };
};
