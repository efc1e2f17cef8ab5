import { saveFiles } from "@/files/output";
import type { PlatformFile, Task } from "@/files/types";
import { platformFiles } from "@/files/volumes/platformFiles";

export const discardPicked = (files: PlatformFile[]) =>
  Promise.allSettled(
    files.map(({ data }) => platformFiles.discardPicked(data)),
  );

/** Copies picked, dropped or shared files into a folder: all, or none. */
export const importFiles = async (
  files: PlatformFile[],
  folder: string,
  task?: Task,
) => {
  const paths = await saveFiles(
    folder,
    files.map((file) => ({
      name: file.name,
      content: (part) => platformFiles.stream(file, part),
    })),
    task,
  );
  await discardPicked(files);
  return paths;
};
