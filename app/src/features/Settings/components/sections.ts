import type { ComponentType } from "react";
import { ServerSection } from "@/features/Server/components/ServerSection";
import { AppearanceSection } from "@/features/Settings/components/AppearanceSection";
import { ExternalDriveSection } from "@/features/Settings/components/ExternalDriveSection";
import { MenuSection } from "@/features/Settings/components/MenuSection";

/** The Settings screen, from top to bottom. */
export const sections: Record<string, ComponentType> = {
  appearance: AppearanceSection,
  menu: MenuSection,
  server: ServerSection,
  externalDrive: ExternalDriveSection,
};
