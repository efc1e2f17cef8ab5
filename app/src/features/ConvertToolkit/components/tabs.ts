import type { ComponentType } from "react";
import type { IconName } from "@/common/components/Icon";
import { MergeTab } from "@/features/ConvertToolkit/components/MergeTab";
import { OcrTab } from "@/features/ConvertToolkit/components/OcrTab";
import { OfficeTab } from "@/features/ConvertToolkit/components/OfficeTab";
import type { Selection } from "@/files/selection";
import type { TextKey } from "@/i18n/i18n";
import type { ToolkitTab } from "@/navigation/screenParams";

interface Tab {
  label: TextKey;
  icon: IconName;
  /** Given the whole selection, which may hold nothing that it can use. */
  Content: ComponentType<Selection>;
}

export const tabs: Record<ToolkitTab, Tab> = {
  ocr: { label: "toolkit.ocr", icon: "text-recognition", Content: OcrTab },
  merge: {
    label: "toolkit.merge",
    icon: "file-document-multiple-outline",
    Content: MergeTab,
  },
  office: {
    label: "toolkit.office",
    icon: "file-word-outline",
    Content: OfficeTab,
  },
};
