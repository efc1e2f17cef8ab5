import { Directory, File } from "expo-file-system";
import isEqual from "lodash/isEqual";
import { FileError } from "@/files/errors";
import { type Document, folderGrants } from "@/files/volumes/folderGrants";
import type { Location } from "@/files/volumes/types";
import type { UriTree } from "@/files/volumes/uriVolume";

/** A name can be found only by listing its folder, so a listing serves a while. */
const LISTING_LIFETIME_MS = 2000;
/** A slow folder's serves this many times as long as it took. */
const LIFETIME_PER_WAIT = 10;
/** With any other type, providers add an extension of their own. */
const PLAIN_TYPE = "application/octet-stream";
const STORAGE_TREE =
  /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+?)%3A([^/]*)/;

type Node = {
  uri: string;
  listing?: { children: Map<string, Node>; expiresAtMs: number };
  /** The listing that is on its way, which every lookup meanwhile shares. */
  arriving?: Promise<Document[]>;
};

/** Only the phone's own storage and its drives have paths. */
export const documentSystemPath = (treeUri: string) => {
  const [, drive, path] = STORAGE_TREE.exec(treeUri) ?? [];
  if (!drive) return null;
  const mount = drive === "primary" ? "emulated/0" : drive;
  return `/storage/${mount}/${decodeURIComponent(path)}`.replace(/\/$/, "");
};

const toFound = ({ size, modifiedMs, ...document }: Document) => ({
  ...document,
  details: { size, modifiedMs: modifiedMs || null },
});

const split = (at: Location) => [at.slice(0, -1), at[at.length - 1]] as const;

/** An Android `content://` folder, whose URIs say nothing of names. */
export const createDocumentTree = (treeUri: string): UriTree => {
  const native = folderGrants();
  const root: Node = { uri: treeUri };

  const fetchListing = async (folder: Node) => {
    const startedAtMs = Date.now();
    const documents = await native.listChildren(folder.uri);
    const waitMs = Date.now() - startedAtMs;
    const lifetimeMs = Math.max(
      LISTING_LIFETIME_MS,
      waitMs * LIFETIME_PER_WAIT,
    );
    folder.listing = {
      children: new Map(documents.map(({ name, uri }) => [name, { uri }])),
      expiresAtMs: Date.now() + lifetimeMs,
    };
    return documents;
  };

  const relist = (folder: Node) =>
    (folder.arriving = fetchListing(folder).finally(
      () => delete folder.arriving,
    ));

  const findNode = async (at: Location) => {
    let node: Node | undefined = root;
    for (const name of at) {
      if (Date.now() >= (node.listing?.expiresAtMs ?? 0))
        await (node.arriving ?? relist(node));
      node = node.listing?.children.get(name);
      if (!node) return undefined;
    }
    return node;
  };

  const getNode = async (at: Location) => {
    const node = await findNode(at);
    if (!node) throw new FileError("notFound", at.at(-1));
    return node;
  };

  const forgetListings = () => delete root.listing;

  const note = async (at: Location, uri: string | null) => {
    const [parent, name] = split(at);
    const folder = await getNode(parent);
    // A listing from before the change would undo the note.
    await Promise.allSettled([folder.arriving]);
    const children = folder.listing?.children;
    if (uri) children?.set(name, { uri });
    else children?.delete(name);
  };

  const describe = async (at: Location) => {
    const node = await findNode(at);
    if (!node) return null;
    const document = await native.describe(node.uri);
    if (at.length > 0 && document.name !== at.at(-1))
      throw new FileError("notFound", at.at(-1));
    return toFound(document);
  };

  const hasName = async (uri: string, name: string) =>
    (await native.describe(uri)).name === name;

  const rename = async (document: Document, name: string) => {
    if (!document.canRename) return null;
    const uri = await native.rename(document.uri, name);
    if (!uri || (await hasName(uri, name))) return uri;
    await native.rename(uri, document.name);
    throw new FileError("forbiddenName", name);
  };

  const reparent = async (document: Document, from: Location, to: Location) => {
    if (!document.canMove) return null;
    const [source, target] = [await getNode(from), await getNode(to)];
    return native.move(document.uri, source.uri, target.uri);
  };

  return {
    systemPath: documentSystemPath(treeUri),
    list: async (at) => (await relist(await getNode(at))).map(toFound),
    onRemoved: (at) => note(at, null),

    isPresent: async () =>
      (await Promise.allSettled([native.describe(treeUri)]))[0].status ===
      "fulfilled",

    // Another app may have removed or renamed what a recent listing still shows.
    find: (at) =>
      describe(at).catch(() => {
        forgetListings();
        return describe(at);
      }),

    create: async (at, isDir) => {
      const [parent, name] = split(at);
      const folder = new Directory((await getNode(parent)).uri);
      const created = isDir
        ? folder.createDirectory(name)
        : folder.createFile(name, PLAIN_TYPE);
      if (!(await hasName(created.uri, name))) {
        created.delete();
        throw new FileError("forbiddenName", name);
      }
      await note(at, created.uri);
    },

    // A handle on a document is never closed for its provider; this is.
    append: (uri, chunk, isFirst) =>
      new File(uri).write(chunk, { append: !isFirst }),

    move: async (from, to) => {
      const [[oldParent, oldName], [newParent, name]] = [from, to].map(split);
      const isSameFolder = isEqual(oldParent, newParent);
      // A provider renames or moves, never both in one step.
      if (!isSameFolder && name !== oldName) return false;
      const document = await native.describe((await getNode(from)).uri);
      const moving = isSameFolder
        ? rename(document, name)
        : reparent(document, oldParent, newParent);
      // After a failure, there is no telling where the provider left it.
      const uri = await moving.catch((error: unknown) => {
        forgetListings();
        throw error;
      });
      if (!uri) return false;
      await note(from, null);
      await note(to, uri);
      return true;
    },
  };
};
