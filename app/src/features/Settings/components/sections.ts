import type { ComponentType } from "react";
import { AppearanceSection } from "@/features/Settings/components/AppearanceSection";
import { ExternalDriveSection } from "@/features/Settings/components/ExternalDriveSection";
import { KeptTextSection } from "@/features/Settings/components/KeptTextSection";
import { MenuSection } from "@/features/Settings/components/MenuSection";
import { ServerSection } from "@/features/Settings/components/ServerSection";
import { SyncSection } from "@/features/Settings/components/SyncSection";
import { TerminalSection } from "@/features/Settings/components/TerminalSection";
import { ToolsSection } from "@/features/Settings/components/ToolsSection";
import { WebAppSection } from "@/features/Settings/components/WebAppSection";

/** The Settings screen, from top to bottom. */
export const sections: Record<string, ComponentType> = {
  appearance: AppearanceSection,
  menu: MenuSection,
  server: ServerSection,
  webApp: WebAppSection,
  tools: ToolsSection,
  terminal: TerminalSection,
  sync: SyncSection,
  keptText: KeptTextSection,
  externalDrive: ExternalDriveSection,
};
