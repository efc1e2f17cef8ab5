import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { fileChangeSchema } from "@/files/changes";

const VERSION = 1;
const PLAN_PREFIX = "journal.plan.";
const STEP_PREFIX = "journal.step.";

const moves = z.array(z.object({ from: z.string(), to: z.string() }));

const entrySchema = z.object({
  version: z.literal(VERSION),
  /** A folder of unfinished copies, removed at the end. */
  staging: z.string().nullable(),
  /** Made in order, each to a place that is free by then. */
  steps: moves,
  /** Items that were copied to another source, removed after the last step. */
  originals: moves,
  /** What the change feed is told once the steps are made. */
  changes: z.array(fileChangeSchema),
});

export type JournalEntry = Omit<z.infer<typeof entrySchema>, "version">;

/** The step is kept apart so that advancing never rewrites a long plan. */
export const journal = {
  write: (id: string, entry: JournalEntry) =>
    AsyncStorage.setItem(
      PLAN_PREFIX + id,
      JSON.stringify({ version: VERSION, ...entry }),
    ),

  markStep: (id: string, step: number) =>
    AsyncStorage.setItem(STEP_PREFIX + id, String(step)),

  /** `step` is the one last begun, or -1. */
  read: async (id: string) => {
    const plan = await AsyncStorage.getItem(PLAN_PREFIX + id);
    if (!plan) return null;
    const step = (await AsyncStorage.getItem(STEP_PREFIX + id)) ?? -1;
    return { entry: entrySchema.parse(JSON.parse(plan)), step: Number(step) };
  },

  erase: (id: string) =>
    AsyncStorage.multiRemove([PLAN_PREFIX + id, STEP_PREFIX + id]),

  ids: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PLAN_PREFIX))
      .map((key) => key.slice(PLAN_PREFIX.length)),
};
