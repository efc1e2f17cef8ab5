import {
  type BufferEncoding,
  type FileContent,
  type IFileSystem,
  InMemoryFs,
} from "just-bash/browser";
import mapValues from "lodash/mapValues";

import { concatBytes } from "@right-click/common/pictures/binary";
import { decodeText } from "../decodeText";
import type { ScriptFolder, ScriptItem } from "./types";

type Encoding = BufferEncoding | { encoding?: BufferEncoding | null };

/** The shell exports its text encodings only by way of a file system. */
const holding = async (content: FileContent, encoding?: Encoding) => {
  const memory = new InMemoryFs();
  await memory.writeFile("/file", content, encoding as BufferEncoding);
  return memory;
};

const toBytes = async (content: FileContent, encoding?: Encoding) =>
  (await holding(content, encoding)).readFileBuffer("/file");

/** The shell tells failures apart by the code that starts their message. */
const failure = (code: string, text: string, path: string) =>
  new Error(`${code}: ${text}, '${path}'`);

const unsupported = async (path: string) => {
  throw failure("ENOTSUP", "operation not supported", path);
};

/** A test such as `[ -f a ]` asks about its file twice in a row, and one answer serves both. */
const sharingStats = (folder: ScriptFolder): ScriptFolder => {
  let last: { path: string; item: Promise<ScriptItem | null> } | undefined;
  const forgetting = mapValues(
    folder,
    (call: (...args: never[]) => unknown) =>
      (...args: never[]) => {
        last = undefined;
        return call(...args);
      },
  ) as ScriptFolder;
  return {
    ...forgetting,
    stat: (path) => {
      const shared = last?.path === path ? last.item : undefined;
      const item = shared ?? folder.stat(path);
      last = shared ? undefined : { path, item };
      return item;
    },
  };
};

/** Shows a script's folder to the shell. Drives have no links, modes or settable times. */
export const shellFileSystem = (
  drive: ScriptFolder,
  wantsText: () => boolean,
): IFileSystem => {
  const folder = sharingStats(drive);
  const exists = async (path: string) => (await folder.stat(path)) !== null;

  const stat = async (path: string) => {
    const item = await folder.stat(path);
    if (!item) throw failure("ENOENT", "no such file or directory", path);
    return {
      isFile: !item.isDir,
      isDirectory: item.isDir,
      isSymbolicLink: false,
      mode: 0o755,
      size: item.size,
      mtime: new Date(item.modifiedAt ?? 0),
      identity: path,
    };
  };

  const readdir = async (path: string) =>
    (await folder.list(path)).map(({ name }) => name).sort();

  return {
    exists,
    stat,
    lstat: stat,
    readdir,
    readFileBuffer: folder.read,
    cp: (from, to) => folder.copy(from, to),
    mv: folder.move,

    readFile: async (path, encoding) => {
      const bytes = await folder.read(path);
      const text = wantsText() && !encoding ? decodeText(bytes) : null;
      return text ?? (await holding(bytes)).readFile("/file", encoding);
    },

    writeFile: async (path, content, encoding) =>
      folder.write(path, await toBytes(content, encoding)),

    appendFile: async (path, content, encoding) => {
      const added = await toBytes(content, encoding);
      if (!(await exists(path))) return folder.write(path, added);
      if (added.length === 0) return;
      await folder.write(path, concatBytes([await folder.read(path), added]));
    },

    mkdir: async (path, options) => {
      if (!options?.recursive && (await exists(path))) {
        throw failure("EEXIST", "file already exists", path);
      }
      await folder.makeFolder(path);
    },

    rm: async (path, options) => {
      if (options?.force && !(await exists(path))) return;
      const { isDirectory } = await stat(path);
      if (isDirectory && !options?.recursive && (await readdir(path)).length) {
        throw failure("ENOTEMPTY", "directory not empty", path);
      }
      await folder.remove(path);
    },

    realpath: async (path) => (await stat(path)).identity,
    resolvePath: new InMemoryFs().resolvePath,
    getAllPaths: () => [],
    chmod: async (path) => void (await stat(path)),
    utimes: async (path) => void (await stat(path)),
    symlink: unsupported,
    link: unsupported,
    readlink: unsupported,
  };
};
