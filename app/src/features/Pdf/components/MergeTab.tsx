import type { Selection } from "@/actions/types";
import { FileListTab } from "@/features/Pdf/components/FileListTab";
import { canMerge, startMerge } from "@/features/Pdf/services/merge";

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
