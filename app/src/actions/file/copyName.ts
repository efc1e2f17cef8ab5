import type { Action } from "@/actions/types";
import { copyText } from "@/common/copyText";

export const copyName: Action = {
  key: "copyName",
  group: "file",
  icon: "format-text",
  label: "quickActions.copyName",
  appliesTo: "any",
  run: ({ entries }) => copyText(entries.map(({ name }) => name).join("\n")),
};
