import type { Action } from "@/actions/types";
import { importFromFiles } from "@/features/Browser/services/importing";

export const importFiles: Action = {
  key: "importFiles",
  group: "file",
  icon: "tray-arrow-down",
  label: "browser.import",
  appliesTo: "folder",
  scope: "background",
  run: ({ folder }) => importFromFiles(folder),
};
