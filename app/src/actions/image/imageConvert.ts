import type { Action } from "@/actions/types";

export const imageConvert: Action = {
  key: "imageConvert",
  group: "image",
  icon: "image-sync-outline",
  label: "images.convert.title",
  appliesTo: "image",
  presets: ["general", "designer"],
  pinnedIn: ["designer"],
  screen: "ImageConvert",
};
