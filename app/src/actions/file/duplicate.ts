import type { Action } from "@/actions/types";
import { runOperation } from "@/commands/operations";
import { pathsOfEntries } from "@/files/paths";
import { duplicateItems } from "@/files/transfer";

export const duplicate: Action = {
  key: "duplicate",
  group: "file",
  icon: "content-duplicate",
  label: "fileActions.labels.duplicate",
  appliesTo: "any",
  run: ({ entries }) => {
    const paths = pathsOfEntries(entries);
    runOperation("duplicate", paths, (task) => duplicateItems(paths, task));
  },
};
