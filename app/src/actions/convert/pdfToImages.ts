import type { Action } from "@/actions/types";
import { runTask } from "@/workbench/runTask";
import { startTool } from "@/workbench/startTool";

export const pdfToImages: Action = {
  key: "pdfToImages",
  group: "convert",
  icon: "image-multiple-outline",
  label: "pdf.toImages",
  appliesTo: "pdf",
  run: ({ entries }) =>
    startTool(entries, {
      title: "pdf.toImages",
      suffix: "-pages",
      isFolder: true,
      run: (input, signal) => runTask("pdfToImages", input, signal),
    }),
};
