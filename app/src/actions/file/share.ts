import type { Action } from "@/actions/types";
import { shareFile } from "@/files/share";

export const share: Action = {
  key: "share",
  group: "file",
  icon: "share-variant-outline",
  label: "fileActions.labels.share",
  appliesTo: "file",
  isSingle: true,
  run: ({ entries: [file] }) => shareFile(file.path),
};
