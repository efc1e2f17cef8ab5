import type { Action } from "@/actions/types";
import { copyText } from "@/common/copyText";
import { type FileKind, kindOf } from "@/files/fileKinds";
import { sourceUpTo } from "@/tools/sourceUpTo";
import { runTask } from "@/workbench/runTask";

const MAX_MEGABYTES = 1;
const MAYBE_TEXT: FileKind[] = ["text", "code", "sheet", "other"];

export const copyContents: Action = {
  key: "copyContents",
  group: "dev",
  icon: "text-box-multiple-outline",
  label: "quickActions.copyContents",
  appliesTo: "file",
  isSingle: true,
  when: ({ entries: [entry] }) => MAYBE_TEXT.includes(kindOf(entry)),
  run: async ({ entries: [{ path }] }) => {
    const source = await sourceUpTo(MAX_MEGABYTES, path);
    await copyText(await runTask("readPlainText", { source }));
  },
};
