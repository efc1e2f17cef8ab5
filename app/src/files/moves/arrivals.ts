import memoize from "lodash/memoize";
import type { FileChange } from "@/files/changes";
import { FileError } from "@/files/errors";
import { assertMovable, assertUnlocked } from "@/files/marks";
import { type Plan, transact } from "@/files/moves/transaction";
import { planTrashing } from "@/files/moves/trashSlots";
import { COPIES_AT_ONCE } from "@/files/moves/trees";
import {
  assertValidName,
  claimName,
  hasLookalikes,
  nameKeysOf,
} from "@/files/names";
import {
  isInTrash,
  isReserved,
  joinPath,
  nameOf,
  parentOf,
} from "@/files/paths";
import { occupantsOf } from "@/files/read";
import { inParallel } from "@/files/task";
import type { Move, Task } from "@/files/types";

type Build = (path: string, task: Task) => Promise<void>;

/** An item on its way into a folder: moved there, built there, or both. */
export type Arrival = {
  folder: string;
  /** Gets "-2" if it is taken. */
  name: string;
  isDir: boolean;
  /** Its building only copies one file, so several can be built at once. */
  isLight?: boolean;
  /** The item that goes to the trash to make room, once this one is whole. */
  replaces?: string;
} & ({ origin: string; build?: Build } | { origin?: undefined; build: Build });

export const assertCanHold = (folder: string, name: string) => {
  assertValidName(name);
  assertUnlocked(folder);
  if (isReserved(joinPath(folder, name))) {
    throw new FileError("forbiddenName", name);
  }
};

const assertAllowed = ({ folder, name, origin, replaces }: Arrival) => {
  assertCanHold(folder, name);
  if (origin) assertMovable(origin);
  if (replaces) assertMovable(replaces);
};

const changeOf = ({ origin }: Arrival, to: string): FileChange => {
  if (!origin) return { kind: "created", path: to };
  return { kind: isInTrash(origin) ? "restored" : "moved", from: origin, to };
};

/** `places` says where each arrival is waiting. */
const planArrivals = async (
  arrivals: Arrival[],
  places: string[],
): Promise<Plan> => {
  arrivals.forEach(assertAllowed);
  const replaced = new Set(arrivals.flatMap(({ replaces }) => replaces ?? []));
  const takenIn = memoize(async (folder: string) => {
    const { names } = await occupantsOf(folder);
    const staying = [...names].filter(
      (name) => !replaced.has(joinPath(folder, name)),
    );
    return nameKeysOf(staying);
  });

  const { steps, changes } = await planTrashing([...replaced]);
  const originals: Move[] = [];
  for (const [index, arrival] of arrivals.entries()) {
    const { folder, name, isDir, origin, build } = arrival;
    const to = joinPath(folder, claimName(name, await takenIn(folder), isDir));
    steps.push({ from: places[index], to });
    changes.push(changeOf(arrival, to));
    if (origin && build) originals.push({ from: origin, to });
  }
  return { steps, changes, originals };
};

/** Puts every arrival in place, whole, or changes nothing. */
export const bringIn = async (arrivals: Arrival[], task: Task = {}) => {
  arrivals.forEach(assertAllowed);
  const places = arrivals.map(({ origin }) => origin ?? "");
  const near = arrivals.find(({ build }) => build)?.folder;

  // Names that the drive may take for one must meet there one by one.
  const isLight =
    arrivals.every(({ isLight }) => isLight) &&
    !hasLookalikes(arrivals.map(({ name }) => name));

  const fill = (staging: string) => {
    const taken = new Set<string>();
    return inParallel(
      [...arrivals.entries()],
      isLight ? COPIES_AT_ONCE : 1,
      task,
      async ([at, { name, isDir, build }], part) => {
        if (!build) return;
        places[at] = joinPath(staging, claimName(name, taken, isDir));
        await build(places[at], part);
      },
    );
  };

  return transact(
    {
      stage: near ? { near, fill } : undefined,
      plan: () => planArrivals(arrivals, places),
    },
    task,
  );
};

export const destinationOf = (path: string) => ({
  folder: parentOf(path),
  name: nameOf(path),
});
