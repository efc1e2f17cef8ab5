import { checksum } from "@/actions/dev/checksum";
import { copyContents } from "@/actions/dev/copyContents";
import { copyFolderTree } from "@/actions/dev/copyFolderTree";
import { formatJson } from "@/actions/dev/formatJson";
import { openInTerminal } from "@/actions/dev/openInTerminal";
import { openScripts } from "@/actions/dev/openScripts";
import { scriptActions } from "@/actions/dev/scriptActions";
import type { ActionList } from "@/actions/types";

export const devActions: ActionList = [
  openInTerminal,
  openScripts,
  scriptActions,
  copyContents,
  copyFolderTree,
  checksum,
  formatJson,
];
