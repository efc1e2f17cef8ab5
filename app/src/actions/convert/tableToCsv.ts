import type { Action } from "@/actions/types";
import { mayHoldPages, runOnSelection } from "@/text/reading/selection";

export const tableToCsv: Action = {
  key: "tableToCsv",
  group: "convert",
  icon: "table-arrow-right",
  label: "ocr.actions.tableToCsv",
  appliesTo: "any",
  when: mayHoldPages,
  run: (selection) => runOnSelection(selection, "csv"),
};
