import type { Action } from "@/actions/types";
import { runOperation } from "@/commands/operations";
import { pathsOfEntries } from "@/files/paths";
import { setHidden } from "@/files/rename";

export const hide: Action = {
  key: "hide",
  group: "privacy",
  icon: "eye-off-outline",
  label: "fileActions.labels.hide",
  appliesTo: "any",
  when: ({ entries }) => entries.some(({ hidden }) => !hidden),
  run: ({ entries }) => {
    const paths = pathsOfEntries(entries);
    runOperation("hide", paths, (task) => setHidden(paths, true, task));
  },
};
