import * as z from "zod";
import { defineCollection, type Stored } from "@/storage/collection";

const templateSchema = z.object({
  name: z.string(),
  /** Without its dot. Empty for a file that has none. */
  extension: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});

export type Template = Stored<z.infer<typeof templateSchema>>;

export const templates = defineCollection({
  name: "templates",
  schema: templateSchema,
});
