import type { Move } from "@/files/types";

export const WORKSPACE = "/workspace";

/** Starts the names of the app's own folders at the root of a source. */
const RESERVED_PREFIX = ".right-click-";

export const joinPath = (folder: string, ...names: string[]) =>
  [folder, ...names].join("/");

/** The source's id, then each name down to the item. */
export const segmentsOf = (path: string) => path.split("/").slice(1);

export const nameOf = (path: string) => path.slice(path.lastIndexOf("/") + 1);

export const rootOf = (path: string) => `/${segmentsOf(path)[0]}`;

export const isRoot = (path: string) => path.lastIndexOf("/") === 0;

/** A source's root is its own parent. */
export const parentOf = (path: string) =>
  isRoot(path) ? path : path.slice(0, path.lastIndexOf("/"));

/** True for the folder itself too. */
export const isWithin = (path: string, folder: string) =>
  path === folder || path.startsWith(`${folder}/`);

/** From the source's root down to the path itself. */
export const ancestorsOf = (path: string): string[] =>
  isRoot(path) ? [path] : [...ancestorsOf(parentOf(path)), path];

export const pathsOfEntries = (entries: { path: string }[]) =>
  entries.map(({ path }) => path);

/** Drops each path that lies in another, since it goes along with that one. */
export const outermost = (paths: string[]) => {
  const all = new Set(paths);
  return [...all].filter(
    (path) => !ancestorsOf(path).some((at) => at !== path && all.has(at)),
  );
};

export const reverse = ({ from, to }: Move) => ({ from: to, to: from });

export const reservedFolder = (path: string, purpose: string) =>
  joinPath(rootOf(path), RESERVED_PREFIX + purpose);

export const isReserved = (path: string) =>
  segmentsOf(path).at(1)?.toLowerCase().startsWith(RESERVED_PREFIX) ?? false;

export const trashOf = (path: string) => reservedFolder(path, "trash");

export const isInTrash = (path: string) => isWithin(path, trashOf(path));
