import type { Action } from "@/actions/types";

export const batchRename: Action = {
  key: "batchRename",
  group: "file",
  icon: "form-textbox",
  label: "batchRename.title",
  appliesTo: "any",
  screen: "BatchRename",
};
