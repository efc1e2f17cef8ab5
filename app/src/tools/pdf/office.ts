import { isOfficeName } from "@right-click/workbench/fileKinds";
import type { FileEntry } from "@/files/types";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const isOfficeFile = ({ name }: FileEntry) => isOfficeName(name);

export const startOfficeToPdf = (entries: FileEntry[]) =>
  startTool(entries, {
    title: "pdf.office.title",
    run: (input, signal) => runTask("officeToPdf", input, signal),
  });
