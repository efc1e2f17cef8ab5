import type { Action } from "@/actions/types";
import { compressItems } from "@/tools/archive/compressItems";

export const compress: Action = {
  key: "compress",
  group: "file",
  icon: "zip-box-outline",
  label: "archive.compress",
  appliesTo: "any",
  run: (selection) => compressItems(selection),
};
