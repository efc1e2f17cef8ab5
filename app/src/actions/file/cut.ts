import type { Action } from "@/actions/types";
import { pathsOfEntries } from "@/features/FileActions/services/operations";
import { holdItems } from "@/files/clipboard";
import { assertMovable } from "@/files/marks";

export const cut: Action = {
  key: "cut",
  group: "file",
  icon: "content-cut",
  label: "fileActions.labels.cut",
  appliesTo: "any",
  run: ({ entries }) => {
    const paths = pathsOfEntries(entries);
    paths.forEach(assertMovable);
    holdItems("cut", paths);
  },
};
