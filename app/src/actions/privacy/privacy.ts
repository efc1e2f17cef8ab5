import type { Action } from "@/actions/types";

export const privacy: Action = {
  key: "privacy",
  group: "privacy",
  icon: "shield-lock-outline",
  label: "privacy.title",
  appliesTo: "any",
  screen: "Privacy",
};
