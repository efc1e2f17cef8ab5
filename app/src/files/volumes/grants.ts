import { Directory, Paths } from "expo-file-system";
import omit from "lodash/omit";
import * as z from "zod";
import { isWithin, segmentsOf } from "@/files/paths";
import { createDocumentTree } from "@/files/volumes/documentTree";
import { folderGrants } from "@/files/volumes/folderGrants";
import { createLocalTree } from "@/files/volumes/localTree";
import { type Grants, WORKSPACE_TOKEN } from "@/files/volumes/types";
import { createUriVolume } from "@/files/volumes/uriVolume";
import { messageOf } from "@/i18n/messageOf";
import { defineValue } from "@/storage/storedValue";

const isDocument = (uri: string) => uri.startsWith("content://");

/** A token stays as it was made, so the bookmark that has replaced it is kept here. */
const renewedBookmarks = defineValue<Record<string, string>>({
  name: "renewedBookmarks",
  schema: z.record(z.string(), z.string()),
  fallback: {},
});

/** A stale bookmark still leads to its folder, but may not after the next change. */
const resolveBookmark = async (token: string) => {
  const known = renewedBookmarks.get()[token] ?? token;
  const found = await folderGrants()
    .resolveBookmark(known)
    .catch(() => null);
  if (found && found.bookmark !== known)
    await renewedBookmarks.update((all) => ({
      ...all,
      [token]: found.bookmark,
    }));
  return found?.uri;
};

/** Null for a bookmark that no longer leads anywhere. */
const treeOf = async (token: string) => {
  if (isDocument(token)) return createDocumentTree(token);
  if (token !== WORKSPACE_TOKEN) {
    const uri = await resolveBookmark(token);
    return uri ? createLocalTree(uri) : null;
  }
  const workspace = new Directory(Paths.document, "Workspace");
  workspace.create({ idempotent: true });
  return createLocalTree(workspace.uri);
};

/** iOS spells the same folder with and without "/private". */
const comparablePath = async (token: string) =>
  (await treeOf(token))?.systemPath?.replace(/^\/private/, "") ?? token;

/** A token is the folder's URI on Android, and a bookmark on iOS. */
export const grants: Grants = {
  canPick: true,

  pick: async () => {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
      if (!/cancelled/.test(messageOf(error))) throw error;
    });
    if (!folder) return null;
    const { uri } = folder;
    return isDocument(uri)
      ? { token: uri, name: (await folderGrants().describe(uri)).name }
      : { token: await folderGrants().makeBookmark(uri), name: folder.name };
  },

  open: async (token) => {
    const tree = await treeOf(token);
    return tree && (await tree.isPresent()) ? createUriVolume(tree) : null;
  },

  locate: async (inner, outer) => {
    const [path, folder] = await Promise.all(
      [inner, outer].map(comparablePath),
    );
    return isWithin(path, folder)
      ? segmentsOf(path.slice(folder.length))
      : null;
  },

  release: async (token) => {
    if (isDocument(token)) await folderGrants().release(token);
    else await renewedBookmarks.update((all) => omit(all, [token]));
  },
};
