import type { ComponentType } from "react";
import { KeptTextSection } from "@/features/KeptText/components/KeptTextSection";
import { ServerSection } from "@/features/Server/components/ServerSection";
import { AppearanceSection } from "@/features/Settings/components/AppearanceSection";
import { ExternalDriveSection } from "@/features/Settings/components/ExternalDriveSection";
import { MenuSection } from "@/features/Settings/components/MenuSection";
import { ToolsSection } from "@/features/Settings/components/ToolsSection";
import { SyncSection } from "@/features/Sync/components/SyncSection";
import { TerminalSection } from "@/features/Terminal/components/TerminalSection";

/** The Settings screen, from top to bottom. */
export const sections: Record<string, ComponentType> = {
  appearance: AppearanceSection,
  menu: MenuSection,
  server: ServerSection,
  tools: ToolsSection,
  terminal: TerminalSection,
  sync: SyncSection,
  keptText: KeptTextSection,
  externalDrive: ExternalDriveSection,
};
