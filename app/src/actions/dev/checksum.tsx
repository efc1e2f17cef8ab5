import { t } from "i18next";
import type { Action } from "@/actions/types";
import { showDialog } from "@/common/dialogs/showDialog";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { startJob } from "@/jobs/jobs";
import { ChecksumDialog } from "@/tools/checksum/ChecksumDialog";
import { sha256Of } from "@/tools/checksum/sha256";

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
      run: (task) => evenIfMoved(task.inputs, ([file]) => sha256Of(file, task)),
      onDone: (hash) =>
        void showDialog((close) => (
          <ChecksumDialog name={name} hash={hash} onClose={close} />
        )),
    }),
};
