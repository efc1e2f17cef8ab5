import memoize from "lodash/memoize";
import * as z from "zod";
import { followPath, onFileChanges } from "@/files/changes";
import { FileError } from "@/files/errors";
import { nameKey } from "@/files/names";
import {
  ancestorsOf,
  isRoot,
  nameOf,
  outermost,
  parentOf,
} from "@/files/paths";
import type { FileEntry } from "@/files/types";
import { defineValue } from "@/storage/storedValue";

const markSchema = z.object({
  locked: z.boolean(),
  iconId: z.string().nullable(),
});

type Mark = z.infer<typeof markSchema>;

/** By path. They live in the app, since drives have no place for them. */
type Marks = Record<string, Mark>;

const UNMARKED: Mark = { locked: false, iconId: null };

const marks = defineValue<Marks>({
  name: "marks",
  schema: z.record(z.string(), markSchema),
  fallback: {},
});

/** Each lock's path, by its own key and by those of the folders above it. Folded, so that a change of case is no way around a lock. */
const indexLocks = memoize((all: Marks) => {
  const paths = Object.keys(all).filter((path) => all[path].locked);
  return {
    at: new Map(paths.map((path) => [nameKey(path), path])),
    below: new Map(
      paths.flatMap((path) =>
        ancestorsOf(nameKey(path)).map((key) => [key, path]),
      ),
    ),
  };
});
indexLocks.cache = new WeakMap();

/** The lock on an item, or on a folder that holds it and so protects it. */
const lockOver = (path: string, all = marks.get()) => {
  const { at } = indexLocks(all);
  if (at.size === 0) return undefined;
  return ancestorsOf(nameKey(path))
    .map((key) => at.get(key))
    .find(Boolean);
};

/** The lock that taking an item away would break. */
const lockInvolving = (path: string) =>
  lockOver(path) ?? indexLocks(marks.get()).below.get(nameKey(path));

export const useMarks = () => marks.use((all) => all);

export const marksOf = (path: string, all = marks.get()): Mark => ({
  locked: lockOver(path, all) !== undefined,
  iconId: (all[path] ?? UNMARKED).iconId,
});

export const markedPaths = () => Object.keys(marks.get());

/** The same object where nothing differs, which spares its row a render. */
export const withMarks = (entry: FileEntry, all: Marks) => {
  const { locked, iconId } = marksOf(entry.path, all);
  const isSame = locked === entry.locked && iconId === entry.iconId;
  return isSame ? entry : { ...entry, locked, iconId };
};

const mark = (paths: string[], change: Partial<Mark>) =>
  marks.update((all) => {
    const marked = paths.map(
      (path) => [path, { ...(all[path] ?? UNMARKED), ...change }] as const,
    );
    const merged = Object.entries({ ...all, ...Object.fromEntries(marked) });
    return Object.fromEntries(
      merged.filter(([, { locked, iconId }]) => locked || iconId),
    );
  });

const refuseFor = (lock: string | undefined) => {
  if (lock) throw new FileError("locked", nameOf(lock));
};

/** An item can't be unlocked while a folder above it stays locked. */
export const setLocked = async (paths: string[], locked: boolean) => {
  const tops = locked ? [] : outermost(paths).filter((path) => !isRoot(path));
  for (const path of tops) refuseFor(lockOver(parentOf(path)));
  await mark(paths, { locked });
};

export const setFolderIcon = (path: string, iconId: string | null) =>
  mark([path], { iconId });

export const unmark = (paths: string[]) => mark(paths, UNMARKED);

export const involvesLock = (path: string) => lockInvolving(path) !== undefined;

export const assertUnlocked = (path: string) => refuseFor(lockOver(path));

export const assertNotRoot = (path: string) => {
  if (isRoot(path)) throw new FileError("sourceRoot");
};

/** For moving, replacing and deleting. */
export const assertMovable = (path: string) => {
  assertNotRoot(path);
  refuseFor(lockInvolving(path));
};

onFileChanges(async (changes, eventId) => {
  const arrived = new Set(
    changes.flatMap((change) => {
      if ("to" in change) return change.to;
      return change.kind === "created" ? change.path : [];
    }),
  );
  /** An item arrives only where nothing is, so a mark that stayed there was another's. */
  const follow = (path: string) => {
    const now = followPath(path, changes);
    const isStale =
      now === path && ancestorsOf(path).some((at) => arrived.has(at));
    return isStale ? null : now;
  };
  if (markedPaths().every((path) => follow(path) === path)) return;
  await marks.update(
    (all) =>
      Object.fromEntries(
        Object.entries(all).flatMap(([path, kept]) => {
          const now = follow(path);
          return now ? [[now, kept]] : [];
        }),
      ),
    eventId,
  );
});
