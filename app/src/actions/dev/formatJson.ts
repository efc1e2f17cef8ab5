import { t } from "i18next";
import type { Action } from "@/actions/types";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import { splitName } from "@/files/names";
import { saveFile } from "@/files/output";
import { startJob } from "@/jobs/jobs";
import { sourceUpTo } from "@/tools/sourceUpTo";
import { runTask } from "@/workbench/runTask";

const MAX_MEGABYTES = 25;

export const formatJson: Action = {
  key: "formatJson",
  group: "dev",
  icon: "code-json",
  label: "quickActions.formatJson",
  appliesTo: "file",
  isSingle: true,
  when: ({ entries: [{ name }] }) => /\.(geo)?jsonc?$/i.test(name),
  run: ({ entries: [{ path, name }], folder }) =>
    startJob({
      kind: "formatJson",
      title: t("quickActions.reading", { name }),
      inputs: [path],
      run: async ({ signal }) => {
        const source = await sourceUpTo(MAX_MEGABYTES, path);
        const { stem, extension } = splitName(name);
        return saveFile(
          folder,
          `${stem}-formatted${extension}`,
          (write) => runTask("formatJson", { source, write }, signal),
          { signal },
        );
      },
      onDone: (saved) => showToast(describeSaved([saved])),
    }),
};
