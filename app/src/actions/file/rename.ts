import { t } from "i18next";
import type { Action } from "@/actions/types";
import { runOperation } from "@/commands/operations";
import { prompt } from "@/common/dialogs/prompt";
import { assertUnlocked } from "@/files/marks";
import { splitName } from "@/files/names";
import { planRenames, renameAll } from "@/files/rename";

export const rename: Action = {
  key: "rename",
  group: "file",
  icon: "rename-outline",
  label: "fileActions.labels.rename",
  appliesTo: "any",
  isSingle: true,
  run: async ({ entries: [{ path, name, isDir }] }) => {
    assertUnlocked(path);
    const renamesFor = (typed: string) => [{ path, name: typed.trim() }];
    const answer = await prompt({
      title: t("fileActions.labels.rename"),
      label: t("common.name"),
      initialValue: name,
      selectedLength: (isDir ? name : splitName(name).stem).length,
      confirmLabel: t("fileActions.labels.rename"),
      submit: (typed) => planRenames(renamesFor(typed)),
    });
    if (answer === null) return;
    runOperation("rename", [path], (task) =>
      renameAll(renamesFor(answer), task),
    );
  },
};
