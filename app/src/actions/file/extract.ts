import type { Action } from "@/actions/types";
import { extractArchive } from "@/tools/archive/extractArchive";

export const extract: Action = {
  key: "extract",
  group: "file",
  icon: "package-variant",
  label: "archive.extract",
  appliesTo: "file",
  when: ({ entries }) => entries.every(({ name }) => /\.zip$/i.test(name)),
  run: ({ entries }) => entries.forEach(extractArchive),
};
