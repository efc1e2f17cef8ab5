import type { Selection } from "@/actions/types";
import { FileListTab } from "@/features/Pdf/components/FileListTab";
import { isOfficeFile, startOfficeToPdf } from "@/features/Pdf/services/office";

export const OfficeTab = (selection: Selection) => (
  <FileListTab
    tool="office"
    selection={selection}
    accepts={isOfficeFile}
    start={startOfficeToPdf}
  />
);
