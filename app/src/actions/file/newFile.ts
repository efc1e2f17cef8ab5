import type { Action } from "@/actions/types";

export const newFile: Action = {
  key: "newFile",
  group: "file",
  icon: "file-plus-outline",
  label: "newFile.title",
  appliesTo: "folder",
  scope: "background",
  pinnedIn: ["developer"],
  screen: "NewFile",
};
