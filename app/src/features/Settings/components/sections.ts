import type { ComponentType } from "react";

/** The Settings screen, from top to bottom. */
export const sections: Record<string, ComponentType> = {};
