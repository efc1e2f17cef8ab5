import type { PdfSource } from "@right-click/workbench/pdf/unlock";
import { t } from "i18next";
import { prompt } from "@/common/dialogs/prompt";
import { fileSource } from "@/workbench/fileSource";

export const askPdfPassword = (
  name: string,
  wasWrong: boolean,
  note?: string,
) =>
  prompt({
    title: t("workbench.password.title", { name }),
    message: wasWrong ? t("workbench.errors.wrongPassword", { name }) : note,
    label: t("workbench.password.label"),
    isSecret: true,
  });

/** A file that asks the user for its password if a task needs one. */
export const pdfSource = async (
  path: string,
  note?: string,
): Promise<PdfSource> => {
  const source = await fileSource(path);
  return {
    ...source,
    askPassword: (wasWrong) => askPdfPassword(source.name, wasWrong, note),
  };
};
