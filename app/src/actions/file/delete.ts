import type { Action } from "@/actions/types";
import { runOperation } from "@/commands/operations";
import { pathsOfEntries } from "@/files/paths";
import { trashItems } from "@/files/trash";

export const moveToTrash: Action = {
  key: "delete",
  group: "file",
  icon: "delete-outline",
  label: "fileActions.labels.delete",
  appliesTo: "any",
  isDestructive: true,
  run: ({ entries }) => {
    const paths = pathsOfEntries(entries);
    runOperation("delete", paths, (task) => trashItems(paths, task));
  },
};
