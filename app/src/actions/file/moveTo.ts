import { t } from "i18next";
import type { Action } from "@/actions/types";
import { runOperation, subjectOf } from "@/commands/operations";
import { askAboutConflicts } from "@/commands/transfer";
import { assertMovable } from "@/files/marks";
import { parentOf, pathsOfEntries } from "@/files/paths";
import { moveItems } from "@/files/transfer";
import { pickFolder } from "@/picking/pick";

export const moveTo: Action = {
  key: "moveTo",
  group: "file",
  icon: "folder-move-outline",
  label: "fileActions.labels.moveTo",
  appliesTo: "any",
  run: async ({ entries, folder }) => {
    const paths = pathsOfEntries(entries);
    paths.forEach(assertMovable);
    const target = await pickFolder({
      title: t("fileActions.moveTitle", subjectOf(paths)),
      confirmLabel: t("fileActions.moveHere"),
      startIn: folder,
      excluded: paths,
      accepts: (place) => paths.some((path) => parentOf(path) !== place),
    });
    if (!target) return;
    runOperation("move", paths, (task) =>
      moveItems(paths, target, { ...task, onConflict: askAboutConflicts() }),
    );
  },
};
