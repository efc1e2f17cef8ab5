import type { Action } from "@/actions/types";
import { navigate } from "@/navigation/navigate";
import { canMerge } from "@/tools/pdf/merge";

export const merge: Action = {
  key: "merge",
  group: "convert",
  icon: "file-document-multiple-outline",
  label: "pdf.merge.title",
  appliesTo: "file",
  when: ({ entries }) => entries.every(canMerge),
  run: (selection) =>
    navigate("ConvertToolkit", { ...selection, tab: "merge" }),
};
