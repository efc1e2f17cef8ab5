import { exposeFile } from "@/files/expose";
import { platformFiles } from "@/files/volumes/platformFiles";

export const shareFiles = async (paths: string[]) =>
  platformFiles.share(await Promise.all(paths.map(exposeFile)));

export const openWith = async (path: string) =>
  platformFiles.openWith(await exposeFile(path));
