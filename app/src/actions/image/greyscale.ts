import type { Action } from "@/actions/types";
import { startEdit } from "@/tools/images/edits";

export const greyscale: Action = {
  key: "greyscale",
  group: "image",
  icon: "invert-colors",
  label: "images.greyscale",
  appliesTo: "image",
  run: ({ entries }) =>
    startEdit(
      entries,
      { title: "images.greyscale", suffix: "-grey" },
      { type: "greyscale" },
    ),
};
