import type { Action } from "@/actions/types";
import { runOperation } from "@/commands/operations";
import { pathsOfEntries } from "@/files/paths";
import { setHidden } from "@/files/rename";

export const show: Action = {
  key: "show",
  group: "privacy",
  icon: "eye-outline",
  label: "fileActions.labels.show",
  appliesTo: "any",
  when: ({ entries }) => entries.some(({ hidden }) => hidden),
  run: ({ entries }) => {
    const paths = pathsOfEntries(entries);
    runOperation("show", paths, (task) => setHidden(paths, false, task));
  },
};
