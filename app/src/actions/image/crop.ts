import type { Action } from "@/actions/types";

export const crop: Action = {
  key: "crop",
  group: "image",
  icon: "crop",
  label: "images.crop.title",
  appliesTo: "image",
  isSingle: true,
  presets: ["general", "designer"],
  pinnedIn: ["designer"],
  screen: "Crop",
};
