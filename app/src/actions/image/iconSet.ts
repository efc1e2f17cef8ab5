import type { Action } from "@/actions/types";

export const iconSet: Action = {
  key: "iconSet",
  group: "image",
  icon: "apps",
  label: "images.icons.title",
  appliesTo: "image",
  isSingle: true,
  presets: ["developer", "designer"],
  screen: "IconSet",
};
