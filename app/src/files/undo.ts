import { type FileChange, followPath } from "@/files/changes";
import { nameOf, parentOf, reverse } from "@/files/paths";
import { renameAll } from "@/files/rename";
import { putBack, trashItems } from "@/files/trash";
import type { Move, Task } from "@/files/types";

/**
 * Takes back what one operation did: new items go to the trash, moved ones go
 * home, and last those that they displaced return.
 */
export const undoChanges = async (changes: FileChange[], task?: Task) => {
  const created: string[] = [];
  const moved: Move[] = [];
  const trashed: Move[] = [];
  for (const change of changes) {
    if (change.kind === "created") created.push(change.path);
    if (change.kind === "restored") created.push(change.to);
    if (change.kind === "moved") moved.push(change);
    if (change.kind === "trashed") trashed.push(change);
  }

  const isRename = ({ from, to }: Move) =>
    followPath(parentOf(from), changes) === parentOf(to);

  if (created.length > 0) await trashItems(created, task);
  if (moved.every(isRename)) {
    await renameAll(
      moved.map(({ from, to }) => ({ path: to, name: nameOf(from) })),
      task,
    );
  } else {
    await putBack(moved.map(reverse), task);
  }
  if (trashed.length > 0) await putBack(trashed.map(reverse), task);
};
