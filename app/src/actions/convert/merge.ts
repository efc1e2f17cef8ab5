import type { Action } from "@/actions/types";
import { navigate } from "@/app/navigation";
import { canMerge } from "@/features/Pdf/services/merge";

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
