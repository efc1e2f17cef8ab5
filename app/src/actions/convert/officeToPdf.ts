import type { Action } from "@/actions/types";
import { navigate } from "@/navigation/navigate";
import { isOfficeFile } from "@/tools/pdf/office";

export const officeToPdf: Action = {
  key: "officeToPdf",
  group: "convert",
  icon: "file-word-outline",
  label: "pdf.office.title",
  appliesTo: "file",
  when: ({ entries }) => entries.every(isOfficeFile),
  run: (selection) =>
    navigate("ConvertToolkit", { ...selection, tab: "office" }),
};
