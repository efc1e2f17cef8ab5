import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { fileChangeSchema } from "@/files/changes";

const VERSION = 1;
const PLAN_PREFIX = "journal.plan.";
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

/** The batch last begun is kept apart, so that advancing never rewrites a long plan. */
export const journal = {
  write: (id: string, entry: JournalEntry) =>
    AsyncStorage.setItem(
      PLAN_PREFIX + id,
      JSON.stringify({ version: VERSION, ...entry }),
    ),

  markBegun: (id: string, batch: number) =>
    AsyncStorage.setItem(BATCH_PREFIX + id, String(batch)),

  /** `lastBegun` is -1 before the first batch. */
  read: async (id: string) => {
    const plan = await AsyncStorage.getItem(PLAN_PREFIX + id);
    if (!plan) return null;
    const batch = (await AsyncStorage.getItem(BATCH_PREFIX + id)) ?? -1;
    return {
      entry: entrySchema.parse(JSON.parse(plan)),
      lastBegun: Number(batch),
    };
  },

  erase: (id: string) =>
    AsyncStorage.multiRemove([PLAN_PREFIX + id, BATCH_PREFIX + id]),

  ids: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PLAN_PREFIX))
      .map((key) => key.slice(PLAN_PREFIX.length)),
};
