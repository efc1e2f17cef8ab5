import { FileError } from "@/files/errors";
import { nameOf, rootOf, segmentsOf } from "@/files/paths";
import type { ByteStream } from "@/files/types";
import type { Location, Volume } from "@/files/volumes/types";

const mounted = new Map<string, Volume>();

export const mount = (root: string, volume: Volume | null) => {
  if (volume) mounted.set(root, volume);
  else mounted.delete(root);
};

export const volumeOf = (path: string) => mounted.get(rootOf(path));

const locationOf = (path: string) => {
  const location = segmentsOf(path).slice(1);
  if (location.some((name) => ["", ".", ".."].includes(name))) {
    throw new FileError("invalidName", nameOf(path));
  }
  return location;
};

const on = async <T>(
  path: string,
  call: (volume: Volume, at: Location) => Promise<T>,
) => {
  const volume = volumeOf(path);
  if (!volume) throw new FileError("noAccess");
  return call(volume, locationOf(path));
};

/**
 * Every source's primitives, by path. They know nothing of locks, the trash or
 * the change feed, so only this folder's safe operations call them.
 */
export const disk = {
  list: (folder: string) => on(folder, (volume, at) => volume.list(at)),
  /** Quick, but a drive that is away may seem to hold nothing. */
  peek: (path: string) => on(path, (volume, at) => volume.stat(at)),
  stat: (path: string) =>
    on(path, async (volume, at) => {
      const item = await volume.stat(at);
      if (!item) await volume.assertPresent();
      return item;
    }),
  read: (file: string, start: number, length: number) =>
    on(file, (volume, at) => volume.read(at, start, length)),
  write: (file: string, stream: ByteStream, modifiedMs?: number | null) =>
    on(file, async (volume, at) => {
      await volume.write(at, stream);
      // A drive that refuses the date still holds the file whole.
      if (modifiedMs)
        await Promise.allSettled([volume.setModified?.(at, modifiedMs)]);
    }),
  createFolder: (folder: string) =>
    on(folder, (volume, at) => volume.createFolder(at)),
  move: async (from: string, to: string) =>
    rootOf(from) === rootOf(to) &&
    on(from, (volume, at) => volume.move(at, locationOf(to))),
  remove: (path: string) => on(path, (volume, at) => volume.remove(at)),
  removeIfEmpty: (folder: string) =>
    on(folder, (volume, at) => volume.removeIfEmpty(at)),
  expose: (file: string) => on(file, (volume, at) => volume.expose(at)),
};
