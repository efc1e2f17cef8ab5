import * as z from "zod";
import { defineCollection, type Stored } from "@/storage/collection";

export const SIZE_LIMITS = { min: 16, max: 4096, count: 40 };

const side = z.int().min(SIZE_LIMITS.min).max(SIZE_LIMITS.max);

const sizeTemplateSchema = z.object({
  name: z.string(),
  sizes: z
    .array(z.object({ w: side, h: side, suffix: z.string() }))
    .min(1)
    .max(SIZE_LIMITS.count),
  builtIn: z.boolean(),
});

export type SizeTemplate = Stored<z.infer<typeof sizeTemplateSchema>>;

/** The user's own. The built-in ones ship with the app and are never stored. */
export const sizeTemplates = defineCollection({
  name: "sizeTemplates",
  schema: sizeTemplateSchema,
});
