import sumBy from "lodash/sumBy";
import { type FileChange, followPath } from "@/files/changes";
import { isInTrash, isRoot, outermost } from "@/files/paths";
import { exists, listFolder, listTree, statEntry } from "@/files/read";
import { linkedApps } from "@/storage/linkedApps";

/** A source's top folder can't be deleted, so it stands for all that it holds. */
const itemsAt = async (path: string) => {
  if (isRoot(path)) return (await listFolder(path)).map((entry) => entry.path);
  return !isInTrash(path) && (await exists(path)) ? [path] : [];
};

const measure = async (path: string) => {
  const { isDir, size } = await statEntry(path);
  const bytes = isDir
    ? sumBy(await listTree(path), (entry) => entry.size ?? 0)
    : size;
  return { path, bytes };
};

/** What uninstalling would delete. Nothing is counted twice. */
export const measureFootprint = async (paths: string[]) => {
  const found = await Promise.all(outermost(paths).map(itemsAt));
  const items = await Promise.all(found.flat().map(measure));
  return { items, bytes: sumBy(items, "bytes") };
};

/** A link that stayed behind would delete whatever took the path next. */
export const followLinkedApps = async (
  changes: FileChange[],
  eventId?: string,
) => {
  const moved = linkedApps
    .all()
    .filter(({ paths }) => paths.some((at) => followPath(at, changes) !== at))
    .map((app) => ({
      ...app,
      paths: app.paths.flatMap((at) => followPath(at, changes) ?? []),
    }));
  if (moved.length > 0) await linkedApps.write(moved, [], eventId);
};
