import type { Action } from "@/actions/types";
import { canMerge } from "@/tools/pdf/merge";
import { startCleanUp } from "@/tools/pdf/cleanUp";

export const cleanUpScan: Action = {
  key: "cleanUpScan",
  group: "convert",
  icon: "auto-fix",
  label: "scan.cleanUp",
  appliesTo: "file",
  when: ({ entries }) => entries.every(canMerge),
  run: ({ entries }) => startCleanUp(entries),
};
