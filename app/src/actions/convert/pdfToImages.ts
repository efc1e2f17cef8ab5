import type { Action } from "@/actions/types";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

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
      passwordNote: "workbench.password.copyIsOpen",
      run: (input, signal) => runTask("pdfToImages", input, signal),
    }),
};
