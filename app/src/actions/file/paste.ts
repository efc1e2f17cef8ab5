import type { Action } from "@/actions/types";
import { pasteInto } from "@/commands/transfer";
import { readClipboard } from "@/files/clipboard";

export const paste: Action = {
  key: "paste",
  group: "file",
  icon: "content-paste",
  label: "fileActions.labels.paste",
  appliesTo: "folder",
  scope: "both",
  isSingle: true,
  when: () => readClipboard().mode !== "none",
  run: ({ entries: [folder] }) => pasteInto(folder.path),
};
