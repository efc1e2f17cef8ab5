import { z } from "zod";
import { defineCollection, type Stored } from "@/storage/collection";

const favouriteSchema = z.object({
  kind: z.enum(["folder", "app"]),
  label: z.string(),
  /** A folder's path or an app's link. An app without one opens by the share sheet. */
  target: z.string(),
});

export type Favourite = Stored<z.infer<typeof favouriteSchema>>;

export const favourites = defineCollection({
  name: "favourites",
  schema: favouriteSchema,
});
