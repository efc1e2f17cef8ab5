import { createHash } from "node:crypto";
import { databaseFolders } from "../keyValueFakes";
import { DriveNode, FakeDrive } from "./FakeDrive";

/*
 * expo-file-system, blob-util and our own native module, as their source has
 * them. A drive is at `file:///<name>/`, and at `content://<name>/tree/root`,
 * where documents have opaque ids.
 */

export const phone = {
  drives: new Map<string, FakeDrive>(),
  /** What the system's folder picker answers. Null cancels. */
  nextPick: null as string | null,
  /** False for a provider that can neither rename nor move. */
  providerMoves: true,
  released: [] as string[],
  /** Files that a cloud provider has not downloaded yet, by URI. */
  inCloud: new Set<string>(),
  /** Where bookmarked folders went. A bookmark follows one move, and is then stale. */
  moves: new Map<string, string>(),
};

export const resetPhone = () => {
  FakeDrive.beforeCall = null;
  const internal = new FakeDrive();
  internal.seed({ "documents/Workspace/": "", "cache/": "" });
  Object.assign(phone, { nextPick: null, providerMoves: true, released: [] });
  phone.inCloud.clear();
  phone.moves.clear();
  phone.drives = new Map([["app", internal]]);
};

const isDocument = (uri: string) => uri.startsWith("content://");

const namesOf = (node: DriveNode) =>
  node.parent ? [...namesOf(node.parent), node.name] : [];

const findById = (node: DriveNode, id: number) =>
  node.id === id
    ? node
    : node.children.map((child) => findById(child, id)).find(Boolean);

const atPath = (path: string) => {
  const [name, ...names] = path.split("/").filter(Boolean);
  return { drive: phone.drives.get(name), names };
};

const atUri = (uri: string) => {
  if (/[[\]| ]/.test(uri)) throw new Error(`Illegal character in ${uri}`);
  if (!isDocument(uri)) return atPath(decodeURIComponent(uri.slice(7)));
  const [name, , , , id] = uri.slice(10).split("/");
  const drive = phone.drives.get(name);
  const node = id ? findById(drive.root, Number(id)) : drive.root;
  return { drive, names: node ? namesOf(node) : ["\0"] };
};

const nodeAt = (uri: string) => atUri(uri).drive.get(atUri(uri).names);

const documentUri = (sibling: string, node: DriveNode) =>
  `content://${sibling.split("/")[2]}/tree/root/document/${node.id}`;

/** A provider swaps forbidden characters and dodges taken names, silently. */
const putDocument = (uri, node, folder, wanted) => {
  const { drive } = atUri(uri);
  let name = drive.forbids(wanted) ? wanted.replace(/[:*?"<>|]/g, "_") : wanted;
  while (drive.child(folder, name)) name += " (1)";
  return documentUri(uri, drive.put(node, folder, name));
};

abstract class Entry {
  abstract isDir: boolean;
  uri: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.uri = names.reduce(
      (uri, name) => `${uri.replace(/\/$/, "")}/${encodeURI(name)}`,
      typeof base === "string" ? base : base.uri,
    );
  }

  get name() {
    return decodeURIComponent(this.uri.split("/").findLast(Boolean));
  }

  get exists() {
    const { drive, names } = atUri(this.uri);
    return drive?.find(names)?.isDir === this.isDir;
  }

  protected place(node: DriveNode) {
    if (isDocument(this.uri)) throw new Error("Does not work with SAF uris");
    const { drive, names } = atUri(this.uri);
    if (drive.find(names)) throw new Error("It already exists");
    return drive.put(node, drive.get(names.slice(0, -1)), names.at(-1));
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (intermediates) {
      const { drive, names } = atUri(this.uri);
      drive.seed({ [`${names.slice(0, -1).join("/")}/`]: "" });
    }
    if (!idempotent || !this.exists) this.place(new DriveNode("", this.isDir));
  }

  delete() {
    atUri(this.uri).drive.remove(nodeAt(this.uri));
  }

  /** Onto a folder that exists, it nests. It changes this object's own URI. */
  async move(to: Entry) {
    const target = to.isDir && to.exists ? new File(to, this.name) : to;
    target.place(nodeAt(this.uri));
    this.uri = target.uri;
  }

  async copy(to: Entry) {
    const { bytes } = nodeAt(this.uri);
    atUri(to.uri).drive.append(to.place(new DriveNode("", false)), bytes);
  }
}

class File extends Entry {
  isDir = false;

  /** Without `append` a provider may not truncate, and this one never does. */
  write(chunk: Uint8Array, { append = false } = {}) {
    const node = nodeAt(this.uri);
    if (!append && node.size > 0) throw new Error("Wrote over old bytes");
    atUri(this.uri).drive.append(node, chunk);
  }

  open(mode: string) {
    nodeAt(this.uri);
    return {
      readBytes: () => {
        // At worst: the collector closes a document, or a download holds the thread.
        throw new Error("Bad file descriptor");
      },
      writeBytes: (chunk) => this.write(chunk, { append: mode === "wa" }),
      close: () => {},
    };
  }
}

class Directory extends Entry {
  isDir = true;

  constructor(base: string | Entry, ...names: string[]) {
    super(base, ...names);
    this.uri = this.uri.replace(/\/?$/, "/");
  }

  static async pickDirectoryAsync() {
    if (phone.nextPick) return new Directory(phone.nextPick);
    throw new Error("The file picker was cancelled by the user");
  }

  private add(name: string, isDir: boolean) {
    const node = new DriveNode(name, isDir);
    return putDocument(this.uri, node, nodeAt(this.uri), name);
  }

  createFile(name: string, mimeType: string | null) {
    const isPlain = mimeType === "application/octet-stream";
    return new File(this.add(isPlain ? name : `${name}.txt`, false));
  }

  createDirectory(name: string) {
    return new Directory(this.add(name, true));
  }
}

export const expoFileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: "r", Append: "wa" },
  Paths: {
    document: new Directory("file:///app/documents"),
    cache: new Directory("file:///app/cache"),
  },
};

const nodeAtPath = (path: string) => atPath(path).drive.get(atPath(path).names);

export const blobUtil = {
  fs: {
    ...databaseFolders,
    ls: async (path: string) =>
      nodeAtPath(path).children.map(({ name }) => name),
    stat: async (path: string) => {
      const node = atPath(path).drive.find(atPath(path).names);
      if (!node) throw new Error(`Failed to stat ${path}: it does not exist`);
      return {
        filename: node.name,
        type: node.isDir ? "directory" : "file",
        size: node.bytes.length,
        lastModified: node.modifiedMs,
      };
    },
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm)
        .update((isDocument(path) ? nodeAt(path) : nodeAtPath(path)).bytes)
        .digest("hex"),
  },
};

/** Its decoders know PNG alone. Saving always writes a file to the cache. */
export const imageManipulator = {
  SaveFormat: { WEBP: "webp" },
  ImageManipulator: {
    manipulate: (source: string) => {
      const saveAsync = async () => {
        const file = new File("file:///app/cache/ImageManipulator/1.webp");
        file.create({ intermediates: true });
        return { uri: file.uri, base64: btoa(source) };
      };
      const renderAsync = async () => {
        if (!source.endsWith(".png")) throw new Error("Loading bitmap failed");
        return { saveAsync, release: () => {} };
      };
      return { resize: () => ({ renderAsync }), release: () => {} };
    },
  },
};

const toDocument = (uri: string, node: DriveNode) => ({
  uri: documentUri(uri, node),
  name: node.name || uri.split("/")[2],
  isDir: node.isDir,
  size: node.bytes.length,
  modifiedMs: node.modifiedMs,
  canRename: phone.providerMoves,
  canMove: phone.providerMoves,
});

export const folderGrants = {
  makeBookmark: async (uri: string) => btoa(uri),
  resolveBookmark: async (bookmark: string) => {
    const uri = phone.moves.get(atob(bookmark)) ?? atob(bookmark);
    nodeAt(uri);
    return { uri, bookmark: btoa(uri) };
  },
  read: async (uri: string, start: number, length: number) => {
    phone.inCloud.delete(uri);
    return nodeAt(uri).bytes.slice(start, start + length);
  },
  setModified: async (path: string, timeMs: number) => {
    nodeAt(
      `file://${path.split("/").map(encodeURIComponent).join("/")}`,
    ).modifiedMs = timeMs;
  },
  release: async (uri: string) => void phone.released.push(uri),
  describe: async (uri: string) => toDocument(uri, nodeAt(uri)),
  listChildren: async (uri: string) =>
    nodeAt(uri).children.map((node) => toDocument(uri, node)),
  rename: async (uri: string, name: string) =>
    putDocument(uri, nodeAt(uri), nodeAt(uri).parent, name),
  move: async (uri: string, _from: string, to: string) => {
    const [{ drive }, node, folder] = [atUri(uri), nodeAt(uri), nodeAt(to)];
    if (drive.child(folder, node.name)) throw new Error("Already exists");
    return documentUri(uri, drive.put(node, folder, node.name));
  },
};
