import type { Action } from "@/actions/types";
import { openWith as openInOtherApp } from "@/files/share";

export const openWith: Action = {
  key: "openWith",
  group: "file",
  icon: "open-in-app",
  label: "fileActions.labels.openWith",
  appliesTo: "file",
  isSingle: true,
  run: ({ entries: [file] }) => openInOtherApp(file.path),
};
