import type { Action } from "@/actions/types";
import { holdItems } from "@/files/clipboard";
import { pathsOfEntries } from "@/files/paths";

export const copy: Action = {
  key: "copy",
  group: "file",
  icon: "content-copy",
  label: "fileActions.labels.copy",
  appliesTo: "any",
  run: ({ entries }) => holdItems("copy", pathsOfEntries(entries)),
};
