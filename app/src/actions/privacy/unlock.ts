import { t } from "i18next";
import type { Action } from "@/actions/types";
import { subjectOf } from "@/commands/operations";
import { showToast } from "@/common/toast/toast";
import { setLocked } from "@/files/marks";
import { pathsOfEntries } from "@/files/paths";

export const unlock: Action = {
  key: "unlock",
  group: "privacy",
  icon: "lock-open-variant-outline",
  label: "fileActions.labels.unlock",
  appliesTo: "any",
  when: ({ entries }) => entries.some(({ locked }) => locked),
  run: async ({ entries }) => {
    const paths = pathsOfEntries(entries);
    await setLocked(paths, false);
    showToast(t("fileActions.done.unlock", subjectOf(paths)));
  },
};
