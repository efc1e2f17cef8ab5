import type { Action } from "@/actions/types";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const stripMetadata: Action = {
  key: "stripMetadata",
  group: "privacy",
  icon: "map-marker-off-outline",
  label: "images.stripMetadata",
  appliesTo: "image",
  run: ({ entries }) =>
    startTool(entries, {
      title: "images.stripMetadata",
      suffix: "-clean",
      run: (input, signal) => runTask("stripMetadata", input, signal),
    }),
};
