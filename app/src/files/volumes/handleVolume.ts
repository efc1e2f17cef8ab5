import { FileError, type FileErrorCode, isFileError } from "@/files/errors";
import type { Bytes } from "@/files/types";
import { openForWriting } from "@/files/volumes/openForWriting";
import type { Item, Location, Volume } from "@/files/volumes/types";

const CODES: Record<string, FileErrorCode | undefined> = {
  NotFoundError: "notFound",
  TypeMismatchError: "notFound",
  QuotaExceededError: "full",
  NotAllowedError: "noAccess",
  SecurityError: "noAccess",
  NoModificationAllowedError: "readOnly",
  // The API rejects a name that the drive forbids with a plain TypeError.
  TypeError: "forbiddenName",
};

const MAX_KEPT_HANDLES = 500;

const lastName = (at: Location) => at.at(-1) ?? "";

const isNamed = (error: unknown, name: string) =>
  (error as Error).name === name;

/** A handle, and its grant, outlive a folder that was deleted or unplugged. */
export const isPresent = (folder: FileSystemDirectoryHandle) =>
  folder
    .keys()
    .next()
    .then(
      () => true,
      () => false,
    );

/** A volume on OPFS, or on a real folder through File System Access. */
export const createHandleVolume = (root: FileSystemDirectoryHandle): Volume => {
  /** An unplugged drive answers "not found" for everything on it. */
  const assertPresent = async () => {
    if (!(await isPresent(root))) throw new FileError("noAccess");
  };

  const explained = async <T>(at: Location, call: Promise<T>) => {
    try {
      return await call;
    } catch (cause) {
      if (isFileError(cause)) throw cause;
      await assertPresent();
      const code = CODES[(cause as Error).name] ?? "failed";
      throw new FileError(code, lastName(at), cause);
    }
  };

  /** A handle stands for a path, so a kept one never goes stale. */
  const folders = new Map<string, FileSystemDirectoryHandle>();

  const folderAt = async (at: Location): Promise<FileSystemDirectoryHandle> => {
    if (at.length === 0) return root;
    const key = at.join("/");
    const folder =
      folders.get(key) ??
      (await (await parentAt(at)).getDirectoryHandle(lastName(at)));
    if (folders.size >= MAX_KEPT_HANDLES) folders.clear();
    folders.set(key, folder);
    return folder;
  };

  const parentAt = (at: Location) => folderAt(at.slice(0, -1));

  const fileAt = async (at: Location) =>
    (await (await parentAt(at)).getFileHandle(lastName(at))).getFile();

  const handleAt = async (at: Location) => {
    if (at.length === 0) return root;
    const parent = await parentAt(at);
    return parent.getFileHandle(lastName(at)).catch((error: unknown) => {
      if (!isNamed(error, "TypeMismatchError")) throw error;
      return parent.getDirectoryHandle(lastName(at));
    });
  };

  const findHandle = (at: Location) =>
    handleAt(at).catch((error: unknown) => {
      if (
        !isNamed(error, "NotFoundError") &&
        !isNamed(error, "TypeMismatchError")
      )
        throw error;
      return null;
    });

  /** The API opens or overwrites what is there, so each creation looks first. */
  const parentOfNew = async (at: Location) => {
    if (await findHandle(at)) throw new FileError("exists", lastName(at));
    return parentAt(at);
  };

  const list = async (at: Location) => {
    const items: Item[] = [];
    for await (const { name, kind } of (await folderAt(at)).values()) {
      items.push({ name, isDir: kind === "directory" });
    }
    return items;
  };

  const stat = async (at: Location) => {
    const handle = await findHandle(at);
    if (!handle) return null;
    const file = handle.kind === "file" ? await handle.getFile() : null;
    return {
      name: handle.name,
      isDir: !file,
      details: { size: file?.size ?? 0, modifiedMs: file && file.lastModified },
    };
  };

  const read = async (at: Location, start: number, length: number) => {
    const slice = (await fileAt(at)).slice(start, start + length);
    return new Uint8Array(await slice.arrayBuffer());
  };

  const createFile = async (at: Location) => {
    const parent = await parentOfNew(at);
    const file = await parent.getFileHandle(lastName(at), { create: true });
    return openForWriting(file);
  };

  const createFolder = async (at: Location) => {
    const parent = await parentOfNew(at);
    await parent.getDirectoryHandle(lastName(at), { create: true });
  };

  const move = async (from: Location, to: Location) => {
    const handle = await explained(from, handleAt(from));
    const parent = await parentOfNew(to);
    if (!handle.move) return false;
    try {
      await handle.move(parent, lastName(to));
      return true;
    } catch (error) {
      if (isNamed(error, "NotSupportedError")) return false;
      throw error;
    }
  };

  const remove = async (at: Location, recursive: boolean) =>
    (await parentAt(at)).removeEntry(lastName(at), { recursive });

  /** Chromium leaves links and shortcuts out of listings, so only it can tell. */
  const removeIfEmpty = (at: Location) =>
    remove(at, false).catch((error: unknown) => {
      if (!isNamed(error, "InvalidModificationError")) throw error;
    });

  return {
    systemPath: null,
    assertPresent,
    list: (at) => explained(at, list(at)),
    stat: (at) => explained(at, stat(at)),
    read: (at, start, length) => explained(at, read(at, start, length)),
    createFolder: (at) => explained(at, createFolder(at)),
    move: (from, to) => explained(to, move(from, to)),
    remove: (at) => explained(at, remove(at, true)),
    removeIfEmpty: (at) => explained(at, removeIfEmpty(at)),
    expose: (at) => explained(at, fileAt(at)),
    write: async (at, stream) => {
      const writable = await explained(at, createFile(at));
      try {
        await stream((chunk) => explained(at, writable.write(chunk as Bytes)));
      } catch (error) {
        await writable.abort();
        throw error;
      }
      await explained(at, writable.close());
    },
  };
};
