import type { Action } from "@/actions/types";
import { navigate } from "@/app/navigation";

export const appCleanup: Action = {
  key: "appCleanup",
  group: "file",
  icon: "broom",
  label: "appCleanup.title",
  appliesTo: "any",
  scope: "both",
  presets: ["general", "developer"],
  run: () => navigate("AppCleanup"),
};
