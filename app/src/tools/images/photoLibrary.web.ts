import { downloadFile } from "@/files/download";

/** A browser has no photo library, so the images go to its downloads. */
export const addToPhotos = async (paths: string[]) => {
  for (const path of paths) await downloadFile(path);
};
