import type { Action } from "@/actions/types";
import { askToDeleteForever } from "@/commands/deleteForever";
import { pathsOfEntries } from "@/files/paths";

export const forceDelete: Action = {
  key: "forceDelete",
  group: "file",
  icon: "delete-forever-outline",
  label: "fileActions.labels.forceDelete",
  appliesTo: "any",
  isDestructive: true,
  run: ({ entries }) => askToDeleteForever(pathsOfEntries(entries)),
};
