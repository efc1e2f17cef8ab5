import type { FileEntry } from "@/files/types";
import { isOfficeName } from "@/workbench/fileKinds";
import { runTask } from "@/workbench/runTask";
import { startTool } from "@/workbench/startTool";

export const isOfficeFile = ({ name }: FileEntry) => isOfficeName(name);

export const startOfficeToPdf = (entries: FileEntry[]) =>
  startTool(entries, {
    title: "pdf.office.title",
    run: (input, signal) => runTask("officeToPdf", input, signal),
  });
