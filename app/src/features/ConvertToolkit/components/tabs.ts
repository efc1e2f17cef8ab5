import type { ComponentType } from "react";
import type { Selection } from "@/actions/types";
import type { IconName } from "@/common/components/Icon";
import { OcrTab } from "@/features/Ocr/screens/OcrTab";
import type { TextKey } from "@/i18n/i18n";

interface Tab {
  label: TextKey;
  icon: IconName;
  /** Given the whole selection, which may hold nothing that it can use. */
  Content: ComponentType<Selection>;
}

export const tabs = {
  ocr: { label: "toolkit.ocr", icon: "text-recognition", Content: OcrTab },
} satisfies Record<string, Tab>;

export type TabName = keyof typeof tabs;
