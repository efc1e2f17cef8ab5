import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { announce, type FileChange, pathsOf } from "@/files/changes";
import { disk } from "@/files/disk";
import { FileError, isFileError } from "@/files/errors";
import { toBatches } from "@/files/moves/batches";
import { journal, type JournalEntry } from "@/files/moves/journal";
import { openSlot } from "@/files/moves/trashSlots";
import { moveTrees, removeOriginals } from "@/files/moves/trees";
import {
  nameOf,
  parentOf,
  reservedFolder,
  reverse,
  rootOf,
} from "@/files/paths";
import { CALLS_AT_ONCE, exists } from "@/files/read";
import { inParallel, inTurn } from "@/files/task";
import type { Move, Task } from "@/files/types";
import { exclusively } from "@/storage/mutex";

export type Plan = { steps: Move[]; changes: FileChange[]; originals?: Move[] };

type Transaction = {
  /** Slow writing, done out of sight in a folder on the source of `near`. */
  stage?: { near: string; fill: (staging: string) => Promise<unknown> };
  /** Runs while nothing else changes files, so what it sees stays true. */
  plan: () => Promise<Plan>;
};

const NO_PLAN = { batches: [], originals: [], changes: [] };

export const whileNothingMoves = <T>(work: () => Promise<T>) =>
  exclusively("moves", work);

const close = async (id: string, { staging }: JournalEntry) => {
  if (staging && (await exists(staging))) await disk.remove(staging);
  await journal.erase(id);
};

/** New items that stood in sight meanwhile may hold another app's edits. */
const planSalvage = async ({ staging, changes }: JournalEntry) => {
  if (!staging) return [];
  const arrived = changes.flatMap(pathsOf).at(-1);
  const slot = await openSlot(arrived ? parentOf(arrived) : rootOf(staging));
  return [{ from: staging, to: slot }];
};

/** If this fails too, the entry stays for `resumeInterrupted`. */
const rollBack = async (
  id: string,
  entry: JournalEntry,
  lastBegun: number,
  wasInterrupted: boolean,
) => {
  const blocked: Move[] = [];
  for (let batch = lastBegun; batch >= 0; batch--) {
    await journal.markBegun(id, batch);
    blocked.push(...(await moveTrees(entry.batches[batch].map(reverse))));
  }
  const isDisturbed = wasInterrupted || blocked.length > 0;
  const salvage = isDisturbed ? await planSalvage(entry) : [];
  await journal.write(id, { ...entry, ...NO_PLAN, batches: [salvage] });
  await moveTrees(salvage);
  await close(id, entry);
};

const assertVacant = async ({ to }: Move) => {
  if (await disk.peek(to)) throw new FileError("exists", nameOf(to));
};

const makeSteps = async (
  id: string,
  entry: JournalEntry,
  lastBegun: number,
  task: Task,
) => {
  const wasInterrupted = lastBegun >= 0;
  const left = [...entry.batches.entries()].slice(Math.max(lastBegun, 0));
  try {
    await inTurn(left, task, async ([batch, steps], part) => {
      if (batch > lastBegun) {
        await inParallel(steps, CALLS_AT_ONCE, {}, assertVacant);
        await journal.markBegun(id, batch);
        lastBegun = batch;
      }
      const [blocked] = await moveTrees(steps, part);
      if (blocked) throw new FileError("exists", nameOf(blocked.to));
    });
  } catch (error) {
    await Promise.allSettled([rollBack(id, entry, lastBegun, wasInterrupted)]);
    throw error;
  }
  await journal.markBegun(id, entry.batches.length);
};

const finish = async (id: string, entry: JournalEntry, copiedAtMs: number) => {
  const { originals } = entry;
  await announce(entry.changes, id);
  await journal.write(id, { ...entry, ...NO_PLAN, originals });
  try {
    await removeOriginals(originals, copiedAtMs);
  } catch (error) {
    // Only a source that is away is worth another try later.
    if (!isFileError(error, "noAccess")) await close(id, entry);
    throw new FileError("originalsKept", "", error);
  } finally {
    await announce(
      originals.map(({ from }) => ({ kind: "changed", path: from })),
    );
  }
  // The work is done; a staging folder that stays is swept at the next start.
  await Promise.allSettled([close(id, entry)]);
};

/** Makes all of a plan's steps or none, even if the app is killed midway. */
export const transact = ({ stage, plan }: Transaction, task: Task = {}) => {
  const id = uuid();
  const staging = stage ? reservedFolder(stage.near, id) : null;
  const startedAtMs = Date.now();
  let entry: JournalEntry = { ...NO_PLAN, staging };

  const abandon = async (error: unknown): Promise<never> => {
    await Promise.allSettled([close(id, entry)]);
    throw error;
  };

  const fillStaging = async () => {
    if (!staging) return;
    await journal.write(id, entry);
    await disk.createFolder(staging);
    await stage?.fill(staging);
  };

  const writePlan = async () => {
    const { steps, ...outcome } = await plan();
    entry = { ...entry, ...outcome, batches: toBatches(steps) };
    await journal.write(id, entry);
  };

  return exclusively(id, async () => {
    await fillStaging().catch(abandon);
    return whileNothingMoves(async () => {
      await writePlan().catch(abandon);
      await makeSteps(id, entry, -1, stage ? { signal: task.signal } : task);
      await finish(id, entry, startedAtMs);
      return entry.changes;
    });
  });
};

/** What became of the work last interrupted, until the user has seen it. */
export const useInterruption = create<"finished" | "undone" | null>(() => null);

const resume = (id: string) =>
  exclusively(id, () =>
    whileNothingMoves(async () => {
      const found = await journal.read(id);
      if (!found) return;
      const { entry, lastBegun } = found;
      if (lastBegun < 0) {
        await close(id, entry);
        return useInterruption.setState("undone", true);
      }
      try {
        await makeSteps(id, entry, lastBegun, {});
      } catch (error) {
        if (!(await journal.read(id))) useInterruption.setState("undone", true);
        throw error;
      }
      await finish(id, entry, -Infinity);
      const wasOnlyTidying =
        entry.changes.length + entry.originals.length === 0;
      if (!wasOnlyTidying) useInterruption.setState("finished", true);
    }),
  );

/**
 * Finishes what a kill or a lost drive interrupted, or undoes it where it can't
 * be finished. Work whose source is still away waits for the next call.
 */
export const resumeInterrupted = async () => {
  await Promise.allSettled((await journal.ids()).map(resume));
};
