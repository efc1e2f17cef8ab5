import type { Action } from "@/actions/types";
import { askForTurn } from "@/tools/images/edits";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const rotatePdf: Action = {
  key: "rotatePdf",
  group: "convert",
  icon: "file-rotate-right-outline",
  label: "pdf.rotate",
  appliesTo: "pdf",
  run: async ({ entries }) => {
    const clockwise = await askForTurn("pdf.rotate");
    if (!clockwise) return;
    startTool(entries, {
      title: "pdf.rotate",
      suffix: "-rotated",
      settings: clockwise,
      run: (input, signal) =>
        runTask("rotatePdf", { ...input, clockwise }, signal),
    });
  },
};
