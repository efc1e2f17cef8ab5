import type { Action } from "@/actions/types";
import { mayHoldPages, runOnSelection } from "@/text/reading/selection";

export const searchablePdf: Action = {
  key: "searchablePdf",
  group: "convert",
  icon: "file-find-outline",
  label: "ocr.actions.searchablePdf",
  appliesTo: "any",
  when: mayHoldPages,
  run: (selection) => runOnSelection(selection, "pdf"),
};
