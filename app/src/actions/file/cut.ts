import type { Action } from "@/actions/types";
import { holdItems } from "@/files/clipboard";
import { assertMovable } from "@/files/marks";
import { pathsOfEntries } from "@/files/paths";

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
