import { v4 as uuid } from "uuid";
import { toStream } from "@/files/content";
import { disk } from "@/files/disk";
import { joinPath, reservedFolder, WORKSPACE } from "@/files/paths";
import { exists } from "@/files/read";
import type { Content } from "@/files/types";

/* A scan's photos wait here, out of the Browser's sight: the system may empty a cache at any time. */
const FOLDER = reservedFolder(WORKSPACE, "scan");

export const heldPhotoPath = (id: string) => joinPath(FOLDER, id);

/** Gives the photo's id. */
export const holdPhoto = async (content: Content) => {
  if (!(await exists(FOLDER))) await disk.createFolder(FOLDER);
  const id = uuid();
  await disk.write(heldPhotoPath(id), toStream(content));
  return id;
};

export const releaseAllPhotos = async () => {
  if (await exists(FOLDER)) await disk.remove(FOLDER);
};
