import { t } from "i18next";
import type { Action } from "@/actions/types";
import { showDialog } from "@/common/dialogs/showDialog";
import { ChecksumDialog } from "@/features/QuickActions/components/ChecksumDialog";
import { sha256Of } from "@/features/QuickActions/services/sha256";
import { startJob } from "@/jobs/jobs";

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
      run: (task) => sha256Of(path, task),
      onDone: (hash) =>
        void showDialog((close) => (
          <ChecksumDialog name={name} hash={hash} onClose={close} />
        )),
    }),
};
