import type { Action } from "@/actions/types";

export const resize: Action = {
  key: "resize",
  group: "image",
  icon: "resize",
  label: "images.resize.title",
  appliesTo: "image",
  presets: ["developer", "designer"],
  screen: "Resize",
};
