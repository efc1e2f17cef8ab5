import groupBy from "lodash/groupBy";
import type { FileChange } from "@/files/changes";
import { disk, volumeOf } from "@/files/disk";
import { nameOf, parentOf } from "@/files/paths";
import { listRecent } from "@/files/recentListings";

/**
 * A folder that was moved and yet is still there. It holds what changed
 * meanwhile, or what the platform keeps out of listings, such as links.
 */
export const findLeftBehind = async (changes: FileChange[]) => {
  const moves = changes.filter((change) => "from" in change);
  const refilled = new Set(
    changes.map((change) => ("to" in change ? change.to : change.path)),
  );
  const origins = moves
    .map(({ from }) => from)
    .filter((path) => !refilled.has(path));
  for (const [folder, paths] of Object.entries(groupBy(origins, parentOf))) {
    const gone = new Set(paths.map(nameOf));
    // The folder itself may have gone.
    const entries = await listRecent(folder, 0).catch(() => []);
    const left = entries.find(({ name, isDir }) => isDir && gone.has(name));
    if (left) return left;
  }
  return null;
};

/** Whether any of these is a folder that the platform may list only in part. */
export const mayHoldUnseen = async (paths: string[]) => {
  for (const path of paths) {
    if (volumeOf(path)?.hidesSomeItems && (await disk.peek(path))?.isDir)
      return true;
  }
  return false;
};
