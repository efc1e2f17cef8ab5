import { pathsOf } from "@/files/changes";
import { toStream } from "@/files/content";
import { disk } from "@/files/disk";
import { FileError } from "@/files/errors";
import { assertMovable } from "@/files/marks";
import { assertCanHold, bringIn } from "@/files/moves/arrivals";
import { transact } from "@/files/moves/transaction";
import { planTrashing } from "@/files/moves/trashSlots";
import { assertValidName, nameKey } from "@/files/names";
import { joinPath, nameOf, parentOf } from "@/files/paths";
import { occupantsOf, statEntry } from "@/files/read";
import { stopIfCancelled } from "@/files/task";
import type { Content, Task } from "@/files/types";

/** Paths are relative, with "/" between names; missing parents are made. */
export type FolderWriter = {
  addFile: (
    path: string,
    content: Content,
    modifiedMs?: number,
  ) => Promise<void>;
  addFolder: (path: string) => Promise<void>;
};

const writeContent = (
  path: string,
  content: Content,
  signal?: AbortSignal,
  modifiedMs?: number,
) =>
  disk.write(
    path,
    (write) =>
      toStream(content)(async (chunk) => {
        stopIfCancelled(signal);
        await write(chunk);
      }),
    modifiedMs,
  );

const createWriter = (top: string, signal?: AbortSignal): FolderWriter => {
  const folders = new Map([["", Promise.resolve(top)]]);

  const placeFor = async (path: string) => {
    stopIfCancelled(signal);
    const names = path.split("/");
    names.forEach(assertValidName);
    return joinPath(await folderAt(names.slice(0, -1).join("/")), nameOf(path));
  };

  const makeFolder = async (path: string) => {
    const place = await placeFor(path);
    await disk.createFolder(place);
    return place;
  };

  const folderAt = (path: string): Promise<string> => {
    const folder = folders.get(nameKey(path)) ?? makeFolder(path);
    folders.set(nameKey(path), folder);
    return folder;
  };

  return {
    addFolder: async (path) => void (await folderAt(path)),
    addFile: async (path, content, modifiedMs) =>
      writeContent(await placeFor(path), content, signal, modifiedMs),
  };
};

/** Saves all the files or none, each under a free name. Gives their paths. */
export const saveFiles = async (
  folder: string,
  files: { name: string; content: (part: Task) => Content }[],
  task: Task = {},
) => {
  const arrivals = files.map(({ name, content }) => ({
    folder,
    name,
    isDir: false,
    build: (path: string, part: Task) =>
      writeContent(path, content(part), task.signal),
  }));
  return (await bringIn(arrivals, task)).flatMap(pathsOf);
};

/** Saves a file whole or not at all, under a free name. Gives its path. */
export const saveFile = async (
  folder: string,
  name: string,
  content: Content,
  { signal }: Task = {},
) => {
  const file = { name, content: () => content };
  return (await saveFiles(folder, [file], { signal }))[0];
};

/** Saves a folder whole or not at all, under a free name. Gives its path. */
export const saveFolder = async (
  folder: string,
  name: string,
  fill?: (writer: FolderWriter) => Promise<unknown>,
  { signal }: Task = {},
) => {
  const build = async (path: string) => {
    await disk.createFolder(path);
    await fill?.(createWriter(path, signal));
  };
  const arrival = { folder, name, isDir: true, build };
  return (await bringIn([arrival], { signal })).flatMap(pathsOf)[0];
};

export const createFolder = (folder: string, name: string) =>
  saveFolder(folder, name);

/** Writes a file at exactly this path. An old one stays until that is whole. */
export const replaceFile = async (
  path: string,
  content: Content,
  { keepOld = true, signal }: Task & { keepOld?: boolean } = {},
) => {
  const [folder, name] = [parentOf(path), nameOf(path)];
  assertCanHold(folder, name);
  let staged = "";

  const fill = (staging: string) =>
    writeContent((staged = joinPath(staging, name)), content, signal);

  const planRetiring = async (old: string) => {
    assertMovable(old);
    if ((await statEntry(old)).isDir) throw new FileError("exists", name);
    if (keepOld) return (await planTrashing([old])).steps;
    const bin = `${staged}.old`;
    await disk.createFolder(bin);
    return [{ from: old, to: joinPath(bin, nameOf(old)) }];
  };

  const plan = async () => {
    const old = (await occupantsOf(folder)).find(name);
    const to = old ?? path;
    return {
      steps: [...(old ? await planRetiring(old) : []), { from: staged, to }],
      changes: [{ kind: old ? "changed" : "created", path: to } as const],
    };
  };

  await transact({ stage: { near: path, fill }, plan }, { signal });
};
