import type { Action } from "@/actions/types";
import { openTerminal } from "@/tools/terminal/openTerminal";

export const openInTerminal: Action = {
  key: "openInTerminal",
  group: "dev",
  icon: "console",
  label: "terminal.title",
  appliesTo: "folder",
  scope: "both",
  isSingle: true,
  pinnedIn: ["developer"],
  run: ({ entries: [{ path }] }) => openTerminal(path),
};
