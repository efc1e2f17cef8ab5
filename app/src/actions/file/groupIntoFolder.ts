import { t } from "i18next";
import type { Action } from "@/actions/types";
import { createNamedFolder } from "@/commands/newFolder";
import { runOperation } from "@/commands/operations";
import { prompt } from "@/common/dialogs/prompt";
import { assertMovable } from "@/files/marks";
import { pathsOfEntries } from "@/files/paths";
import { moveItems } from "@/files/transfer";

export const groupIntoFolder: Action = {
  key: "groupIntoFolder",
  group: "file",
  icon: "folder-multiple-plus-outline",
  label: "quickActions.group",
  appliesTo: "any",
  run: async ({ entries, folder }) => {
    const paths = pathsOfEntries(entries);
    paths.forEach(assertMovable);
    await prompt({
      title: t("quickActions.group"),
      label: t("quickActions.folderName"),
      confirmLabel: t("common.create"),
      submit: async (name) => {
        const group = await createNamedFolder(folder, name);
        runOperation("move", paths, (task) => moveItems(paths, group, task));
      },
    });
  },
};
