import range from "lodash/range";
import { Platform } from "react-native";
import * as z from "zod";
import { fileChangeSchema } from "@/files/changes";
import { keyValues } from "@/storage/keyValues";

const VERSION = 1;
const PLAN_PREFIX = "journal.plan.";
const PIECE_PREFIX = "journal.piece.";
const BATCH_PREFIX = "journal.batch.";

const moves = z.array(z.object({ from: z.string(), to: z.string() }));

const entrySchema = z.object({
  version: z.literal(VERSION),
  /** A folder of unfinished copies, removed at the end. */
  staging: z.string().nullable(),
  /** Made in order, each to places that are free by then. */
  batches: z.array(moves),
  /** Items that were copied to another source, removed after the last batch. */
  originals: moves,
  /** What the change feed is told once the batches are made. */
  changes: z.array(fileChangeSchema),
});

export type JournalEntry = Omit<z.infer<typeof entrySchema>, "version">;

/** Android stores a value of any length, but cannot read back one of over 2 MB. */
const PIECE_LENGTH = 500_000;

const pieceKey = (id: string, at: number) =>
  at === 0 ? PLAN_PREFIX + id : `${PIECE_PREFIX}${id}.${at}`;

/** A short piece is the last. Android writes them all in one transaction. */
const writePlan = (id: string, json: string) => {
  if (Platform.OS !== "android")
    return keyValues.multiSet([[pieceKey(id, 0), json]]);
  // Half of an emoji at a piece's end would not survive.
  const text = json.replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  return keyValues.multiSet(
    range(0, text.length + 1, PIECE_LENGTH).map((start, at) => [
      pieceKey(id, at),
      text.slice(start, start + PIECE_LENGTH),
    ]),
  );
};

const readPlan = async (id: string, at = 0): Promise<string> => {
  const piece = (await keyValues.getItem(pieceKey(id, at))) ?? "";
  return piece.length === PIECE_LENGTH
    ? piece + (await readPlan(id, at + 1))
    : piece;
};

const keysUnder = async (prefix: string) =>
  (await keyValues.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The batch last begun is kept apart, so that advancing never rewrites a long plan. */
export const journal = {
  write: (id: string, entry: JournalEntry) =>
    writePlan(id, JSON.stringify({ version: VERSION, ...entry })),

  markBegun: (id: string, batch: number) =>
    keyValues.multiSet([[BATCH_PREFIX + id, String(batch)]]),

  /** `lastBegun` is -1 before the first batch. */
  read: async (id: string) => {
    const plan = await readPlan(id);
    if (!plan) return null;
    const batch = (await keyValues.getItem(BATCH_PREFIX + id)) ?? -1;
    return {
      entry: entrySchema.parse(JSON.parse(plan)),
      lastBegun: Number(batch),
    };
  },

  erase: async (id: string) =>
    keyValues.multiRemove([
      PLAN_PREFIX + id,
      BATCH_PREFIX + id,
      ...(await keysUnder(PIECE_PREFIX + id)),
    ]),

  ids: async () =>
    (await keysUnder(PLAN_PREFIX)).map((key) => key.slice(PLAN_PREFIX.length)),
};
