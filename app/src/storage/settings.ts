import * as z from "zod";
import { defineValue } from "@/storage/storedValue";

/** Every field has a default, so a release can add one without a migration. */
const settingsSchema = z.object({
  syncEnabled: z.boolean().default(false),
  syncFolder: z.string().nullable().default(null),
  lastSyncAt: z.iso.datetime().nullable().default(null),
  fallbackTrigger: z.enum(["twoFingerTap", "shake"]).default("twoFingerTap"),
  defaultTerminal: z.string().default(""),
  externalGranted: z.boolean().default(false),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  language: z.enum(["system", "en", "es"]).default("system"),
  view: z.enum(["list", "grid"]).default("list"),
  sortBy: z.enum(["name", "modified", "size", "kind"]).default("name"),
  sortDescending: z.boolean().default(false),
  showHidden: z.boolean().default(false),
  keepLineBreaks: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settings = defineValue({
  name: "settings",
  schema: settingsSchema,
  fallback: settingsSchema.parse({}),
});

export const changeSettings = (changes: Partial<Settings>, eventId?: string) =>
  settings.update((current) => ({ ...current, ...changes }), eventId);
