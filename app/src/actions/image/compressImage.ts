import type { Action } from "@/actions/types";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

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
