import type { Action } from "@/actions/types";
import { mayHoldPages, runOnSelection } from "@/text/reading/selection";

export const copyText: Action = {
  key: "copyText",
  group: "convert",
  icon: "text-box-multiple-outline",
  label: "ocr.actions.copyText",
  appliesTo: "any",
  when: mayHoldPages,
  run: (selection) => runOnSelection(selection, "copy"),
};
