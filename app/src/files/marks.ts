import memoize from "lodash/memoize";
import { z } from "zod";
import { followPath, onFileChanges } from "@/files/changes";
import { FileError } from "@/files/errors";
import { nameKey } from "@/files/names";
import { ancestorsOf, isRoot } from "@/files/paths";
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

export const useMarks = () => marks.use((all) => all);

export const marksOf = (path: string, all = marks.get()) =>
  all[path] ?? UNMARKED;

/** The same object where nothing differs, which spares its row a render. */
export const withMarks = (entry: FileEntry, all: Marks) => {
  const { locked, iconId } = marksOf(entry.path, all);
  const isSame = locked === entry.locked && iconId === entry.iconId;
  return isSame ? entry : { ...entry, locked, iconId };
};

const mark = (paths: string[], change: Partial<Mark>) =>
  marks.update((all) => {
    const marked = paths.map(
      (path) => [path, { ...marksOf(path, all), ...change }] as const,
    );
    const merged = Object.entries({ ...all, ...Object.fromEntries(marked) });
    return Object.fromEntries(
      merged.filter(([, { locked, iconId }]) => locked || iconId),
    );
  });

export const setLocked = (paths: string[], locked: boolean) =>
  mark(paths, { locked });

export const setFolderIcon = (path: string, iconId: string | null) =>
  mark([path], { iconId });

/** Folded, so that a change of case is no way around a lock. */
const indexLocks = memoize((all: Marks) => {
  const paths = Object.keys(all).filter((path) => all[path].locked);
  const keys = paths.map(nameKey);
  return { locked: new Set(keys), holders: new Set(keys.flatMap(ancestorsOf)) };
});
indexLocks.cache = new WeakMap();

/** A locked folder protects all that is in it. */
const isUnderLock = (path: string) =>
  ancestorsOf(nameKey(path)).some((at) =>
    indexLocks(marks.get()).locked.has(at),
  );

/** True if taking this item away would take a locked one, or alter a locked folder. */
export const involvesLock = (path: string) =>
  isUnderLock(path) || indexLocks(marks.get()).holders.has(nameKey(path));

export const assertUnlocked = (path: string) => {
  if (isUnderLock(path)) throw new FileError("locked");
};

export const assertNotRoot = (path: string) => {
  if (isRoot(path)) throw new FileError("sourceRoot");
};

/** For moving, replacing and deleting. */
export const assertMovable = (path: string) => {
  assertNotRoot(path);
  if (involvesLock(path)) throw new FileError("locked");
};

onFileChanges(async (changes, eventId) => {
  const isAffected = (path: string) => followPath(path, changes) !== path;
  if (!Object.keys(marks.get()).some(isAffected)) return;
  await marks.update(
    (all) =>
      Object.fromEntries(
        Object.entries(all).flatMap(([path, kept]) => {
          const now = followPath(path, changes);
          return now ? [[now, kept]] : [];
        }),
      ),
    eventId,
  );
});
