import { importInto, startImport } from "@/commands/importing";
import { type FolderWriter, saveFolder } from "@/files/output";
import type { Task } from "@/files/types";
import { platformFiles } from "@/files/volumes/platformFiles";

const isFolder = (
  entry: FileSystemEntry | null,
): entry is FileSystemDirectoryEntry => entry?.isDirectory ?? false;

const childrenOf = async (folder: FileSystemDirectoryEntry) => {
  const reader = folder.createReader();
  const children: FileSystemEntry[] = [];
  // A reader hands over a hundred entries at a time.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return children;
    children.push(...batch);
  }
};

const copyTree = async (
  folder: FileSystemDirectoryEntry,
  writer: FolderWriter,
  { signal }: Task,
  prefix = "",
) => {
  for (const child of await childrenOf(folder)) {
    const path = prefix + child.name;
    if (isFolder(child)) {
      await writer.addFolder(path);
      await copyTree(child, writer, { signal }, `${path}/`);
      continue;
    }
    const data = await new Promise<File>((resolve, reject) =>
      (child as FileSystemFileEntry).file(resolve, reject),
    );
    await writer.addFile(
      path,
      platformFiles.stream({ name: child.name, data }, { signal }),
    );
  }
};

/** Imports the files and folders of a drop or a paste. Its items can be read only during the event. */
export const importTransfer = (
  { items }: DataTransfer,
  destination: string,
) => {
  const entries = [...items]
    .filter(({ kind }) => kind === "file")
    .map((item) => ({
      entry: item.webkitGetAsEntry(),
      data: item.getAsFile(),
    }));
  const folders = entries.map(({ entry }) => entry).filter(isFolder);
  const files = entries.flatMap(({ entry, data }) =>
    data && !isFolder(entry) ? { name: data.name, data } : [],
  );

  // A job for each, so that Retry repeats nothing that arrived.
  importInto(destination, files);
  for (const folder of folders)
    startImport([folder.name], (task) =>
      saveFolder(
        destination,
        folder.name,
        (writer) => copyTree(folder, writer, task),
        task,
      ),
    );
};
