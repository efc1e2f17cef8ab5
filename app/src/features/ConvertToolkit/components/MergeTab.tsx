import { FileListTab } from "@/features/ConvertToolkit/components/FileListTab";
import type { Selection } from "@/files/selection";
import { canMerge, startMerge } from "@/tools/pdf/merge";

export const MergeTab = (selection: Selection) => (
  <FileListTab
    tool="merge"
    selection={selection}
    accepts={canMerge}
    start={(entries) =>
      startMerge(entries, { title: "pdf.merge.title", suffix: "-merged" })
    }
  />
);
