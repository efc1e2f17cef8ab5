import { t } from "i18next";
import type { Action } from "@/actions/types";
import { showDialog } from "@/common/dialogs/showDialog";
import { ChecksumDialog } from "@/features/QuickActions/components/ChecksumDialog";
import { startJob } from "@/jobs/jobs";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

export const checksum: Action = {
  key: "checksum",
  group: "dev",
  icon: "pound",
  label: "quickActions.checksum",
  appliesTo: "file",
  isSingle: true,
  run: ({ entries: [{ path, name }] }) =>
    startJob({
      kind: "checksum",
      title: t("quickActions.reading", { name }),
      inputs: [path],
      run: async ({ signal, onProgress }) =>
        runTask(
          "sha256",
          { source: await fileSource(path), onProgress },
          signal,
        ),
      onDone: (hash) =>
        void showDialog((close) => (
          <ChecksumDialog name={name} hash={hash} onClose={close} />
        )),
    }),
};
