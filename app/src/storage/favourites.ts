import * as z from "zod";
import { defineCollection, type Stored } from "@/storage/collection";
import { defineValue } from "@/storage/storedValue";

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

/**
 * Where a favourite's `target` has gone on this device, by its id: null if for
 * good. It never syncs, since another device's folder has not moved.
 */
export const favouriteMoves = defineValue<
  Partial<Record<string, { target: string; now: string | null }>>
>({
  name: "favouriteMoves",
  schema: z.record(
    z.string(),
    z.object({ target: z.string(), now: z.string().nullable() }),
  ),
  fallback: {},
});
