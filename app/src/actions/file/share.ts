import type { Action } from "@/actions/types";
import { pathsOfEntries } from "@/files/paths";
import { shareFiles } from "@/files/share";

export const share: Action = {
  key: "share",
  group: "file",
  icon: "share-variant-outline",
  label: "fileActions.labels.share",
  appliesTo: "file",
  run: ({ entries }) => shareFiles(pathsOfEntries(entries)),
};
