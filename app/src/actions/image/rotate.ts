import type { Action } from "@/actions/types";
import { askForTurn, startEdit } from "@/tools/images/edits";

const TOOL = { title: "images.rotate.title", suffix: "-rotated" } as const;
const EXIF_ORIENTATIONS = { 90: 6, 180: 3, 270: 8 };

export const rotate: Action = {
  key: "rotate",
  group: "image",
  icon: "rotate-right",
  label: "images.rotate.title",
  appliesTo: "image",
  presets: ["general", "designer"],
  run: async ({ entries }) => {
    const degrees = await askForTurn(TOOL.title);
    if (!degrees) return;
    startEdit(entries, TOOL, {
      type: "orient",
      exifOrientation: EXIF_ORIENTATIONS[degrees],
    });
  },
};
