import { pageRangesSchema } from "@right-click/common/api/pageRanges";
import { t } from "i18next";
import type { Action } from "@/actions/types";
import { prompt } from "@/common/dialogs/prompt";
import { startTool } from "@/tools/startTool";
import { runTask } from "@/workbench/runTask";

export const extractPages: Action = {
  key: "extractPages",
  group: "convert",
  icon: "file-export-outline",
  label: "pdf.extract.title",
  appliesTo: "pdf",
  isSingle: true,
  run: ({ entries }) =>
    prompt({
      title: t("pdf.extract.title"),
      message: t("pdf.extract.about"),
      label: t("pdf.extract.pages"),
      confirmLabel: t("pdf.extract.start"),
      submit: (text) => {
        const { data: ranges } = pageRangesSchema.safeParse(text);
        if (!ranges) throw new Error(t("pdf.extract.invalid"));
        startTool(entries, {
          title: "pdf.extract.title",
          suffix: "-extract",
          settings: ranges,
          run: (input, signal) =>
            runTask("extractPages", { ...input, ranges }, signal),
        });
      },
    }),
};
