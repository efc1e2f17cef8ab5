import type { Action } from "@/actions/types";
import { askForTurn } from "@/features/Images/services/edits";
import { runTask } from "@/workbench/runTask";
import { startTool } from "@/workbench/startTool";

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
      run: (input, signal) =>
        runTask("rotatePdf", { ...input, clockwise }, signal),
    });
  },
};
