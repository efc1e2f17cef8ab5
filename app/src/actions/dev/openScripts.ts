import type { Action } from "@/actions/types";
import { isInOneFolder } from "@/tools/scripts/runScript";

export const openScripts: Action = {
  key: "openScripts",
  group: "dev",
  icon: "script-text-outline",
  label: "scripts.title",
  appliesTo: "any",
  scope: "both",
  when: isInOneFolder,
  screen: "Scripts",
};
