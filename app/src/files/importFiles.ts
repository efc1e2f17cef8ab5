import { saveFiles } from "@/files/output";
import type { PlatformFile, Task } from "@/files/types";
import { platformFiles } from "@/files/volumes/platformFiles";

/** Copies picked, dropped or shared files into a folder: all, or none. */
export const importFiles = (
  files: PlatformFile[],
  folder: string,
  task?: Task,
) =>
  saveFiles(
    folder,
    files.map((file) => ({
      name: file.name,
      content: (part) => platformFiles.stream(file, part),
    })),
    task,
  );
