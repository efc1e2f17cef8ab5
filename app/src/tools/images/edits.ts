import type { ImageEdit } from "@right-click/workbench/tasks/editImage";
import { t } from "i18next";
import { choose } from "@/common/dialogs/choose";
import type { FileEntry } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const startEdit = (
  entries: FileEntry[],
  tool: { title: TextKey; suffix: string },
  edit: ImageEdit,
) =>
  startTool(entries, {
    ...tool,
    settings: edit,
    run: (input, signal) => runTask("editImage", { ...input, edit }, signal),
  });

/** Gives degrees clockwise, or null if the user cancels. */
export const askForTurn = (title: TextKey) =>
  choose({
    title: t(title),
    options: [
      { value: 90, label: t("images.rotate.right"), icon: "rotate-right" },
      { value: 270, label: t("images.rotate.left"), icon: "rotate-left" },
      { value: 180, label: t("images.rotate.half"), icon: "autorenew" },
    ],
  });
