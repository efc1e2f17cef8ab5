import { t } from "i18next";
import type { Action } from "@/actions/types";
import { createNamedFolder } from "@/commands/newFolder";
import { prompt } from "@/common/dialogs/prompt";
import { assertUnlocked } from "@/files/marks";
import { freeName, nameKeysOf } from "@/files/names";
import { occupantsOf } from "@/files/read";

export const newFolder: Action = {
  key: "newFolder",
  group: "file",
  icon: "folder-plus-outline",
  label: "fileActions.labels.newFolder",
  appliesTo: "folder",
  scope: "background",
  run: async ({ folder }) => {
    assertUnlocked(folder);
    const { names } = await occupantsOf(folder);
    await prompt({
      title: t("fileActions.labels.newFolder"),
      label: t("common.name"),
      initialValue: freeName(
        t("fileActions.untitledFolder"),
        nameKeysOf(names),
        true,
      ),
      confirmLabel: t("common.create"),
      submit: (name) => createNamedFolder(folder, name),
    });
  },
};
