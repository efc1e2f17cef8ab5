import type { Action } from "@/actions/types";
import { copyText } from "@/common/copyText";
import { displayPath, systemPathOf } from "@/files/sources";

export const copyPath: Action = {
  key: "copyPath",
  group: "file",
  icon: "link-variant",
  label: "fileActions.labels.copyPath",
  appliesTo: "any",
  scope: "both",
  run: async ({ entries }) => {
    const lines = entries.map(
      ({ path }) => systemPathOf(path) ?? displayPath(path),
    );
    await copyText(lines.join("\n"));
  },
};
