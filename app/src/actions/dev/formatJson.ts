import type { Action } from "@/actions/types";
import { splitName } from "@/files/names";
import { sourceUpTo } from "@/tools/sourceUpTo";
import { startTool } from "@/tools/startTool";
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
  run: ({ entries }) =>
    startTool(entries, {
      title: "quickActions.formatJson",
      suffix: "-formatted",
      run: async ({ path, save }, signal) => {
        const source = await sourceUpTo(MAX_MEGABYTES, path);
        await save(splitName(source.name).extension, (write) =>
          runTask("formatJson", { source, write }, signal),
        );
      },
    }),
};
