import type { Action } from "@/actions/types";
import { startMerge } from "@/tools/pdf/merge";

export const imageToPdf: Action = {
  key: "imageToPdf",
  group: "convert",
  icon: "file-pdf-box",
  label: "pdf.fromImages",
  appliesTo: "image",
  run: ({ entries }) => startMerge(entries, { title: "pdf.fromImages" }),
};
