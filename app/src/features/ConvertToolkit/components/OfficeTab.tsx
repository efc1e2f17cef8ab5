import { FileListTab } from "@/features/ConvertToolkit/components/FileListTab";
import type { Selection } from "@/files/selection";
import { isOfficeFile, startOfficeToPdf } from "@/tools/pdf/office";

export const OfficeTab = (selection: Selection) => (
  <FileListTab
    tool="office"
    selection={selection}
    accepts={isOfficeFile}
    start={startOfficeToPdf}
  />
);
