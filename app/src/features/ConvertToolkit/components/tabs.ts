import type { Selection } from "@/actions/types";
import type { IconName } from "@/common/components/Icon";
import { OcrTab } from "@/features/Ocr/screens/OcrTab";
import { MergeTab } from "@/features/Pdf/components/MergeTab";
import { OfficeTab } from "@/features/Pdf/components/OfficeTab";
import type { TextKey } from "@/i18n/i18n";
import type { ComponentType } from "react";

interface Tab {
  label: TextKey;
  icon: IconName;
  /** Given the whole selection, which may hold nothing that it can use. */
  Content: ComponentType<Selection>;
}

export const tabs = {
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
} satisfies Record<string, Tab>;

export type TabName = keyof typeof tabs;
