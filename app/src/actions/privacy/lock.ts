import { t } from "i18next";
import type { Action } from "@/actions/types";
import { subjectOf } from "@/commands/operations";
import { showToast } from "@/common/toast/toast";
import { setLocked } from "@/files/marks";
import { pathsOfEntries } from "@/files/paths";

export const lock: Action = {
  key: "lock",
  group: "privacy",
  icon: "lock-outline",
  label: "fileActions.labels.lock",
  appliesTo: "any",
  when: ({ entries }) => entries.some(({ locked }) => !locked),
  run: async ({ entries }) => {
    const paths = pathsOfEntries(entries);
    await setLocked(paths, true);
    showToast(t("fileActions.done.lock", subjectOf(paths)));
  },
};
