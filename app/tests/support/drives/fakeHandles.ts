import { DriveFault, DriveNode, type FakeDrive } from "./FakeDrive";

const DOM_NAMES = {
  ENOENT: "NotFoundError",
  ENOSPC: "QuotaExceededError",
  EINVAL: "TypeError",
  EIO: "InvalidStateError",
};

const domError = (name: string) => Object.assign(new Error(name), { name });

const inDomWords = async (call) => {
  try {
    return call();
  } catch (error) {
    throw error instanceof DriveFault ? domError(DOM_NAMES[error.code]) : error;
  }
};

/**
 * File System Access handles as Chromium has them: a handle is a path, a file's
 * `move` overwrites, folders have no `move`, a write lands on `close`, and
 * listings leave out shortcuts.
 */
export const createFolderHandle = (drive: FakeDrive, at: string[] = []) => {
  const fileHandle = (names: string[]) => ({
    kind: "file",
    name: names.at(-1),
    getFile: () =>
      inDomWords(() => {
        const { bytes, modifiedMs } = drive.get(names);
        return {
          size: bytes.length,
          lastModified: modifiedMs,
          slice: (start, end) => ({
            arrayBuffer: async () => bytes.slice(start, end).buffer,
          }),
        };
      }),
    move: (folder, name) =>
      inDomWords(() => drive.put(drive.get(names), drive.get(folder.at), name)),
    createWritable: async () => {
      const chunks = [];
      return {
        write: async (chunk) => void chunks.push(chunk.slice()),
        abort: async () => {},
        close: () =>
          inDomWords(() =>
            drive.append(drive.get(names), Buffer.concat(chunks)),
          ),
      };
    },
  });

  const open = (name: string, isDir: boolean, { create = false } = {}) =>
    inDomWords(() => {
      if (drive.forbids(name)) throw new DriveFault("EINVAL");
      const folder = drive.get(at);
      const node =
        drive.child(folder, name) ??
        (create && drive.put(new DriveNode(name, isDir), folder, name));
      if (!node) throw new DriveFault("ENOENT");
      if (node.isDir !== isDir) throw domError("TypeMismatchError");
      const names = [...at, name];
      return isDir ? createFolderHandle(drive, names) : fileHandle(names);
    });

  const values = () => {
    let rest;
    const next = () =>
      inDomWords(() => {
        rest ??= drive
          .get(at)
          .children.filter(({ name }) => !name.endsWith(".lnk"))
          .map(({ name, isDir }) => ({
            name,
            kind: isDir ? "directory" : "file",
          }))
          .values();
        return rest.next();
      });
    return { next, [Symbol.asyncIterator]: () => ({ next }) };
  };

  return {
    at,
    kind: "directory",
    name: at.at(-1) ?? "",
    values,
    keys: values,
    getFileHandle: (name, options) => open(name, false, options),
    getDirectoryHandle: (name, options) => open(name, true, options),
    removeEntry: (name, { recursive }) =>
      inDomWords(() => {
        const node = drive.get([...at, name]);
        if (node.children.length > 0 && !recursive)
          throw domError("InvalidModificationError");
        drive.remove(node);
      }),
  };
};
