import type { Action } from "@/actions/types";
import { navigate } from "@/navigation/navigate";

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
