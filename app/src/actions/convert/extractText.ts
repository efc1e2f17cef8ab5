import type { Action } from "@/actions/types";
import { navigate } from "@/navigation/navigate";
import { mayHoldPages } from "@/text/reading/selection";

export const extractText: Action = {
  key: "extractText",
  group: "convert",
  icon: "text-recognition",
  label: "ocr.actions.extractText",
  appliesTo: "any",
  when: mayHoldPages,
  pinnedIn: ["default", "general", "developer", "designer"],
  run: (selection) => navigate("ConvertToolkit", { ...selection, tab: "ocr" }),
};
