import type { Action } from "@/actions/types";
import { pathsOfEntries } from "@/features/FileActions/services/operations";
import { holdItems } from "@/files/clipboard";

export const copy: Action = {
  key: "copy",
  group: "file",
  icon: "content-copy",
  label: "fileActions.labels.copy",
  appliesTo: "any",
  run: ({ entries }) => holdItems("copy", pathsOfEntries(entries)),
};
