import type { Action } from "@/actions/types";

export const colourPicker: Action = {
  key: "colourPicker",
  group: "image",
  icon: "eyedropper",
  label: "images.colour.title",
  appliesTo: "image",
  isSingle: true,
  presets: ["developer", "designer"],
  screen: "ColourPicker",
};
