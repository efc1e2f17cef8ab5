import type { Action } from "@/actions/types";
import { importFromFiles } from "@/commands/importing";

export const importFiles: Action = {
  key: "importFiles",
  group: "file",
  icon: "tray-arrow-down",
  label: "browser.import",
  appliesTo: "folder",
  scope: "background",
  run: ({ folder }) => importFromFiles(folder),
};
