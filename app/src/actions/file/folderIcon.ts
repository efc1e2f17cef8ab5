import type { Action } from "@/actions/types";

export const folderIcon: Action = {
  key: "folderIcon",
  group: "file",
  icon: "folder-edit-outline",
  label: "folderIcon.title",
  appliesTo: "folder",
  screen: "FolderIcon",
};
