import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import type { Action } from "@/actions/types";
import { showToast } from "@/common/toast/toast";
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
    await setStringAsync(lines.join("\n"));
    showToast(t("common.copied"));
  },
};
