import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { announce, type FileChange } from "@/files/changes";
import { disk } from "@/files/disk";
import { isFileError } from "@/files/errors";
import { assertMovable, assertNotRoot } from "@/files/marks";
import { assertCanHold, bringIn } from "@/files/moves/arrivals";
import { transact, whileNothingMoves } from "@/files/moves/transaction";
import {
  closeSlotIfEmpty,
  describeSlot,
  planTrashing,
} from "@/files/moves/trashSlots";
import {
  ancestorsOf,
  isInTrash,
  joinPath,
  outermost,
  parentOf,
  segmentsOf,
  trashOf,
} from "@/files/paths";
import {
  CALLS_AT_ONCE,
  exists,
  listFolder,
  statEntry,
  withDetails,
} from "@/files/read";
import { inParallel, inTurn } from "@/files/task";
import { arrivalOfMove } from "@/files/transfer";
import type { FileEntry, Move, Task } from "@/files/types";

export type TrashedEntry = FileEntry & {
  originalPath: string;
  trashedAt: string | null;
};

/** Moves all the items to their source's trash, or none. */
export const trashItems = (paths: string[], task?: Task) => {
  const items = outermost(paths);
  const plan = async () => {
    items.forEach(assertMovable);
    await Promise.all(items.map(statEntry));
    return planTrashing(items);
  };
  return transact({ plan }, task);
};

const listSlot = async ({ path }: FileEntry): Promise<TrashedEntry[]> => {
  const { folder, trashedAt } = await describeSlot(path);
  return (await withDetails(await listFolder(path))).map((entry) => ({
    ...entry,
    originalPath: joinPath(folder, entry.name),
    trashedAt,
  }));
};

/** What the trashes of these sources hold, the latest first. */
export const listTrash = (roots: string[]) =>
  whileNothingMoves(async () => {
    const slots: FileEntry[] = [];
    for (const trash of roots.map(trashOf)) {
      if (await exists(trash)) slots.push(...(await listFolder(trash)));
    }
    const entries = await Promise.all(
      slots.filter(({ isDir }) => isDir).map(listSlot),
    );
    return orderBy(entries.flat(), ({ trashedAt }) => trashedAt ?? "", "desc");
  });

const closeSlotsOf = async (paths: string[]) => {
  for (const slot of new Set(paths.filter(isInTrash).map(parentOf))) {
    await closeSlotIfEmpty(slot);
  }
};

const rebuildFolder = async (folder: string) => {
  for (const path of ancestorsOf(folder)) {
    if (await exists(path)) continue;
    await disk.createFolder(path);
    await announce([{ kind: "created", path }]);
  }
};

/** Moves items back, under a free name, into folders rebuilt if need be. */
export const putBack = async (moves: Move[], task?: Task) => {
  const arrivals = await Promise.all(moves.map(arrivalOfMove));
  for (const { folder, name } of arrivals) assertCanHold(folder, name);
  for (const folder of new Set(arrivals.map(({ folder }) => folder))) {
    await whileNothingMoves(() => rebuildFolder(folder));
  }
  const changes = await bringIn(arrivals, task);
  await whileNothingMoves(() => closeSlotsOf(moves.map(({ from }) => from)));
  return changes;
};

const homeward = ({ path, originalPath }: TrashedEntry) => ({
  from: path,
  to: originalPath,
});

/**
 * Folders return before what was deleted from them. An item that can't return
 * stops no other: `onSkip` hears why, and with none restored that is thrown.
 */
export const restoreItems = async (
  entries: TrashedEntry[],
  {
    onSkip,
    ...task
  }: Task & { onSkip?: (entry: TrashedEntry, error: unknown) => void } = {},
) => {
  const restored: FileChange[][] = [];
  const failures: unknown[] = [];
  const restore = async (group: TrashedEntry[], part: Task) => {
    try {
      restored.push(await putBack(group.map(homeward), part));
    } catch (error) {
      if (isFileError(error, "cancelled")) throw error;
      if (group.length > 1) {
        await inTurn(group, part, (entry, own) => restore([entry], own));
        return;
      }
      failures.push(error);
      onSkip?.(group[0], error);
    }
  };
  const byDepth = groupBy(
    entries,
    ({ originalPath }) => segmentsOf(originalPath).length,
  );
  await inTurn(Object.values(byDepth), task, restore);
  if (restored.length === 0 && failures.length > 0) throw failures[0];
  return restored.flat();
};

/** Skips the trash, or takes items out of it. This can't be undone. */
export const deleteForever = (
  paths: string[],
  { overrideLocks = false, ...task }: Task & { overrideLocks?: boolean } = {},
) =>
  whileNothingMoves(async () => {
    const items = outermost(paths);
    items.forEach(overrideLocks ? assertNotRoot : assertMovable);
    const changes: FileChange[] = [];
    try {
      await inParallel(items, CALLS_AT_ONCE, task, async (path) => {
        if (await exists(path)) await disk.remove(path);
        changes.push({ kind: "removed", path });
      });
      await closeSlotsOf(items);
      return changes;
    } finally {
      await announce(changes);
    }
  });
