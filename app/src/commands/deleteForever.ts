import { t } from "i18next";
import { runOperation, subjectOf } from "@/commands/operations";
import { confirm } from "@/common/dialogs/confirm";
import { involvesLock } from "@/files/marks";
import { deleteForever } from "@/files/trash";

/** Asks once, and a second time where a lock would be overridden. */
export const askToDeleteForever = async (paths: string[]) => {
  const isSure = await confirm({
    title: t("fileActions.forever.title", subjectOf(paths)),
    message: t("fileActions.forever.message"),
    confirmLabel: t("fileActions.forever.confirm"),
    isDestructive: true,
  });
  if (!isSure) return;

  const locked = paths.filter(involvesLock);
  const overrideLocks = locked.length > 0;
  if (overrideLocks) {
    const isStillSure = await confirm({
      title: t("files.isLocked"),
      message: t("fileActions.forever.locked", subjectOf(locked)),
      confirmLabel: t("fileActions.forever.override"),
      isDestructive: true,
    });
    if (!isStillSure) return;
  }
  runOperation("forceDelete", paths, (task) =>
    deleteForever(paths, { ...task, overrideLocks }),
  );
};
