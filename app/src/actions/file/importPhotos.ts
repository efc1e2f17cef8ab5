import type { Action } from "@/actions/types";
import { importFromPhotos } from "@/commands/importing";

export const importPhotos: Action = {
  key: "importPhotos",
  group: "file",
  icon: "image-plus-outline",
  label: "browser.importPhotos",
  appliesTo: "folder",
  scope: "background",
  run: ({ folder }) => importFromPhotos(folder),
};
