import type { Action } from "@/actions/types";

export const removeBackground: Action = {
  key: "removeBackground",
  group: "image",
  icon: "image-filter-center-focus",
  label: "images.background.title",
  appliesTo: "image",
  isSingle: true,
  screen: "Background",
};
