import * as z from "zod";
import { defineCollection } from "@/storage/collection";

export const menuGroups = [
  "file",
  "image",
  "convert",
  "dev",
  "privacy",
] as const;

const menuItemSchema = z.object({
  actionKey: z.string(),
  /** Empty until the user renames the item, so that it follows the language. */
  label: z.string(),
  enabled: z.boolean(),
  pinned: z.boolean(),
  group: z.enum(menuGroups),
  order: z.number(),
  appliesTo: z.enum(["file", "folder", "image", "pdf", "any"]),
});

export type MenuItem = z.infer<typeof menuItemSchema>;
export type MenuGroup = MenuItem["group"];

/** Only items that the user has edited, each under its action's key as its id. */
export const menuItems = defineCollection({
  name: "menuItems",
  schema: menuItemSchema,
});
