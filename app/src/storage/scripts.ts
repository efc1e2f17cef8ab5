import * as z from "zod";
import { defineCollection, type Stored } from "@/storage/collection";
import { exampleScripts } from "@/storage/exampleScripts";
import { defineValue } from "@/storage/storedValue";

export const scriptSchema = z.object({
  name: z.string(),
  language: z.enum(["shell", "automation"]),
  body: z.string(),
  confirmBeforeRun: z.boolean(),
});

export type ScriptFields = z.infer<typeof scriptSchema>;
export type Script = Stored<ScriptFields>;

export const scripts = defineCollection({
  name: "scripts",
  schema: scriptSchema,
  defaults: exampleScripts,
});

const scriptStateSchema = z
  .object({
    lastRunAt: z.iso.datetime(),
    lastExitCode: z.int(),
    /** The script as it was last saved or confirmed here. */
    approved: scriptSchema,
  })
  .partial();

type ScriptState = z.infer<typeof scriptStateSchema>;

/**
 * What this device knows of each script, by id. It never syncs: a run must not
 * outdate another device's edit, and approval must not arrive from outside.
 */
export const scriptStates = defineValue<Partial<Record<string, ScriptState>>>({
  name: "scriptStates",
  schema: z.record(z.string(), scriptStateSchema),
  fallback: {},
});

export const changeScriptState = (id: string, changes: ScriptState) =>
  scriptStates.update((all) => ({ ...all, [id]: { ...all[id], ...changes } }));
