import { t } from "i18next";
import type { Action } from "@/actions/types";
import { choose } from "@/common/dialogs/choose";
import { startEdit } from "@/tools/images/edits";

const TOOL = { title: "images.flip.title", suffix: "-flipped" } as const;

export const flip: Action = {
  key: "flip",
  group: "image",
  icon: "flip-horizontal",
  label: "images.flip.title",
  appliesTo: "image",
  run: async ({ entries }) => {
    const exifOrientation = await choose({
      title: t(TOOL.title),
      options: [
        {
          value: 2,
          label: t("images.flip.horizontal"),
          icon: "flip-horizontal",
        },
        { value: 4, label: t("images.flip.vertical"), icon: "flip-vertical" },
      ],
    });
    if (!exifOrientation) return;
    startEdit(entries, TOOL, { type: "orient", exifOrientation });
  },
};
