import type { Action } from "@/actions/types";

export const scan: Action = {
  key: "scan",
  group: "convert",
  icon: "camera-document",
  label: "scan.title",
  appliesTo: "folder",
  scope: "background",
  screen: "Scan",
};
