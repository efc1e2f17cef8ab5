import { exposeFile } from "@/files/expose";
import { platformFiles } from "@/files/volumes/platformFiles";

export const downloadFile = async (path: string) =>
  platformFiles.download(await exposeFile(path));
