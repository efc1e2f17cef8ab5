import type { Action } from "@/actions/types";
import { runTask } from "@/workbench/runTask";
import { startTool } from "@/workbench/startTool";

export const compressImage: Action = {
  key: "compressImage",
  group: "image",
  icon: "image-size-select-small",
  label: "images.compress",
  appliesTo: "image",
  presets: ["general", "designer"],
  run: ({ entries }) =>
    startTool(entries, {
      title: "images.compress",
      suffix: "-compressed",
      run: (input, signal) => runTask("compressImage", input, signal),
    }),
};
