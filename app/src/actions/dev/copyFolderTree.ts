import { t } from "i18next";
import type { Action } from "@/actions/types";
import { copyText } from "@/common/copyText";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { startJob } from "@/jobs/jobs";
import { settings } from "@/storage/settings";
import { drawFolderTree } from "@/tools/folderTree";

export const copyFolderTree: Action = {
  key: "copyFolderTree",
  group: "dev",
  icon: "file-tree-outline",
  label: "quickActions.copyFolderTree",
  appliesTo: "folder",
  scope: "both",
  isSingle: true,
  run: ({ entries: [{ path }] }) =>
    startJob({
      kind: "folderTree",
      title: t("quickActions.copyFolderTree"),
      inputs: [path],
      run: ({ inputs, signal }) =>
        evenIfMoved(inputs, ([folder]) =>
          drawFolderTree(folder, settings.get().showHidden, signal),
        ).then(copyText),
    }),
};
