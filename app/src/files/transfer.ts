import { FileError } from "@/files/errors";
import { assertMovable, assertUnlocked } from "@/files/marks";
import { type Arrival, bringIn, destinationOf } from "@/files/moves/arrivals";
import { copyTree } from "@/files/moves/trees";
import {
  isWithin,
  joinPath,
  nameOf,
  outermost,
  parentOf,
  rootOf,
} from "@/files/paths";
import { CALLS_AT_ONCE, occupantsOf, statEntry } from "@/files/read";
import { inParallel } from "@/files/task";
import type { Move, Task } from "@/files/types";

export type Resolution = "replace" | "keepBoth" | "skip";

export type Conflict = {
  incoming: string;
  existing: string;
  /** How many more conflicts follow this one. */
  remaining: number;
};

type TransferOptions = Task & {
  /** Asked before anything changes. Without it, both are kept. */
  onConflict?: (conflict: Conflict) => Promise<Resolution>;
};

const arrivalOfCopy = async ({ from, to }: Move) => {
  const { isDir } = await statEntry(from);
  const build = (path: string, task: Task) =>
    copyTree({ from, to: path }, task);
  return { ...destinationOf(to), isDir, isLight: !isDir, build };
};

/** To another source, an item is copied whole before its original goes. */
export const arrivalOfMove = async (move: Move): Promise<Arrival> => {
  const { build, ...arrival } = await arrivalOfCopy(move);
  const isSameSource = rootOf(move.from) === rootOf(move.to);
  return { ...arrival, origin: move.from, ...(!isSameSource && { build }) };
};

/** Replacing what is, or holds, a selected item would take that item away. */
const findConflicts = async (
  items: string[],
  selection: string[],
  folder: string,
) => {
  const occupants = await occupantsOf(folder);
  return items.flatMap((incoming) => {
    const existing = occupants.find(nameOf(incoming));
    const isReplaceable =
      existing && !selection.some((path) => isWithin(path, existing));
    return isReplaceable ? { incoming, existing } : [];
  });
};

const transfer = async (
  items: string[],
  selection: string[],
  folder: string,
  toArrival: (move: Move) => Promise<Arrival>,
  { onConflict, ...task }: TransferOptions,
) => {
  assertUnlocked(folder);
  const container = selection.find((path) => isWithin(folder, path));
  if (container) throw new FileError("intoItself", nameOf(container));

  const arrivals = new Map(
    await inParallel(items, CALLS_AT_ONCE, {}, async (from) => {
      const to = joinPath(folder, nameOf(from));
      return [from, await toArrival({ from, to })] as const;
    }),
  );

  const conflicts = await findConflicts(items, selection, folder);
  for (const [index, conflict] of conflicts.entries()) {
    const remaining = conflicts.length - index - 1;
    const resolution = await onConflict?.({ ...conflict, remaining });
    const arrival = arrivals.get(conflict.incoming);
    if (resolution === "skip") arrivals.delete(conflict.incoming);
    if (resolution === "replace" && arrival) {
      arrival.replaces = conflict.existing;
    }
  }
  return bringIn([...arrivals.values()], task);
};

/** Moves all the items or none. Those already in the folder stay as they are. */
export const moveItems = async (
  paths: string[],
  folder: string,
  options: TransferOptions = {},
) => {
  const items = outermost(paths).filter((path) => parentOf(path) !== folder);
  items.forEach(assertMovable);
  return transfer(items, paths, folder, arrivalOfMove, options);
};

/** Copies all the items or none. A copy beside its original gets "-2". */
export const copyItems = (
  paths: string[],
  folder: string,
  options: TransferOptions = {},
) => transfer(outermost(paths), paths, folder, arrivalOfCopy, options);

export const duplicateItems = async (paths: string[], task?: Task) => {
  const copies = outermost(paths).map((from) => ({ from, to: from }));
  return bringIn(await Promise.all(copies.map(arrivalOfCopy)), task);
};
