import { exposeFile } from "@/files/expose";
import { platformFiles } from "@/files/volumes/platformFiles";

export const shareFile = async (path: string) =>
  platformFiles.share(await exposeFile(path));

export const openWith = async (path: string) =>
  platformFiles.openWith(await exposeFile(path));
