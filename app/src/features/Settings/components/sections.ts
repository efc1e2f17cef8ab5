import type { ComponentType } from "react";
import { ServerSection } from "@/features/Server/components/ServerSection";

/** The Settings screen, from top to bottom. */
export const sections: Record<string, ComponentType> = {
  server: ServerSection,
};
