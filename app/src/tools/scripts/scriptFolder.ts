import type { ScriptFolder } from "@right-click/workbench/scripts/types";
import { t } from "i18next";
import { FileError, isFileError } from "@/files/errors";
import { bringIn } from "@/files/moves/arrivals";
import { nameKey } from "@/files/names";
import { createFolder, replaceFile } from "@/files/output";
import {
  isReserved,
  isWithin,
  joinPath,
  nameOf,
  parentOf,
} from "@/files/paths";
import {
  exists,
  listFolder,
  occupantsOf,
  readBytes,
  readChunks,
  statEntry,
} from "@/files/read";
import { renameAll } from "@/files/rename";
import { arrivalOfMove } from "@/files/transfer";
import { trashItems } from "@/files/trash";
import type { Content } from "@/files/types";
import { tooLarge } from "@/tools/sourceUpTo";

/** A script holds a whole file in memory. */
const MAX_READ_MEGABYTES = 50;

/** The item that a script's path names. Any that leaves the folder is refused. */
export const resolveInside = (root: string, path: string) => {
  const refusal = () => new Error(t("scripts.outside", { path }));
  const names: string[] = [];
  for (const name of path.split("/")) {
    if (name === "" || name === ".") continue;
    if (name !== "..") names.push(name);
    else if (names.pop() === undefined) throw refusal();
  }
  const resolved = joinPath(root, ...names);
  // The trash holds what came from other folders.
  if (isReserved(nameKey(resolved))) throw refusal();
  return resolved;
};

const isFolder = async (path: string) => (await statEntry(path)).isDir;

/** True if a file is at exactly this path. Nothing else may be replaced. */
const isReplacing = async (path: string) => {
  const holder = (await occupantsOf(parentOf(path))).find(nameOf(path));
  if (holder && (holder !== path || (await isFolder(path)))) {
    throw new FileError("exists", nameOf(holder));
  }
  return holder !== undefined;
};

const makeFolder = async (path: string) => {
  if ((await exists(path)) && (await isFolder(path))) return;
  await makeFolder(parentOf(path));
  if (await isReplacing(path)) throw new FileError("exists", nameOf(path));
  await createFolder(parentOf(path), nameOf(path));
};

const assertApart = (from: string, to: string) => {
  if (isWithin(nameKey(to), nameKey(from))) {
    throw new FileError("intoItself", nameOf(from));
  }
};

/**
 * A folder as a script sees it. Locks hold, and whatever the script deletes or
 * overwrites goes to the trash.
 */
export const openScriptFolder = (
  root: string,
  signal: AbortSignal,
): ScriptFolder => {
  /** Drafts of the script's own, which would only fill the trash. */
  const written = new Set<string>();

  const at = (path: string) => resolveInside(root, path);

  /** The folder itself is an entry of the one outside it. */
  const itemAt = (path: string) => {
    if (at(path) === root) throw new Error(t("scripts.outside", { path }));
    return at(path);
  };

  const write = async (path: string, content: Content) => {
    await isReplacing(path);
    await replaceFile(path, content, { keepOld: !written.has(path), signal });
    written.add(path);
  };

  const copy = async (from: string, to: string) => {
    assertApart(from, to);
    if (!(await isFolder(from))) {
      return write(to, (push) => readChunks(from, push));
    }
    await makeFolder(to);
    for (const { path, name } of await listFolder(from)) {
      await copy(path, joinPath(to, name));
    }
  };

  const move = async (from: string, to: string) => {
    written.clear();
    if (nameKey(from) === nameKey(to)) {
      return renameAll([{ path: from, name: nameOf(to) }], { signal });
    }
    assertApart(from, to);
    const replaces = (await isReplacing(to)) ? to : undefined;
    const arrival = await arrivalOfMove({ from, to });
    return bringIn([{ ...arrival, replaces }], { signal });
  };

  return {
    list: async (path) =>
      (await listFolder(at(path))).map(({ name, isDir }) => ({ name, isDir })),

    stat: async (path) => {
      try {
        const { name, isDir, size, modifiedAt } = await statEntry(at(path));
        return { name, isDir, size, modifiedAt };
      } catch (error) {
        if (isFileError(error, "notFound")) return null;
        throw error;
      }
    },

    read: async (path) => {
      const limit = MAX_READ_MEGABYTES * 1e6;
      const bytes = await readBytes(at(path), 0, limit + 1);
      if (bytes.length <= limit) return bytes;
      throw tooLarge(nameOf(path), MAX_READ_MEGABYTES);
    },

    write: async (path, bytes) => write(itemAt(path), bytes),
    makeFolder: async (path) => makeFolder(at(path)),
    copy: async (from, to) => copy(at(from), at(to)),
    move: async (from, to) => void (await move(itemAt(from), itemAt(to))),
    remove: async (path) => void (await trashItems([itemAt(path)], { signal })),
  };
};
