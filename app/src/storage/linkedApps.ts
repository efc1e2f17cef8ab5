import * as z from "zod";
import { defineCollection, type Stored } from "@/storage/collection";

/** An app's size is not among its fields: it is measured when it is shown. */
const linkedAppSchema = z.object({
  name: z.string(),
  /** Its folders, caches and logs. */
  paths: z.array(z.string()),
  /** What Android uninstalls it by. Empty where unknown. */
  packageName: z.string(),
});

export type LinkedApp = Stored<z.infer<typeof linkedAppSchema>>;

export const linkedApps = defineCollection({
  name: "linkedApps",
  schema: linkedAppSchema,
});
