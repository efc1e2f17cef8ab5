import type { PdfSource } from "@right-click/workbench/pdf/unlock";
import { t } from "i18next";
import { prompt } from "@/common/dialogs/prompt";
import { nameOf } from "@/files/paths";
import { fileSource } from "@/workbench/fileSource";

const remembered = new Map<string, { password: string | null }>();

/** Asks only once for a file's password, until the function that this gives is called. */
export const rememberPassword = (path: string) => {
  remembered.set(path, { password: null });
  return () => void remembered.delete(path);
};

/** A question with a `note` is always asked, so that the note is read. */
export const askPdfPassword = async (
  path: string,
  wasWrong: boolean,
  note?: string,
) => {
  const memory = remembered.get(path) ?? { password: null };
  if (memory.password && !wasWrong && !note) return memory.password;
  const name = nameOf(path);
  memory.password = await prompt({
    title: t("workbench.password.title", { name }),
    message: wasWrong ? t("workbench.errors.wrongPassword", { name }) : note,
    label: t("workbench.password.label"),
    isSecret: true,
  });
  return memory.password;
};

/** A file that asks the user for its password if a task needs one. */
export const pdfSource = async (
  path: string,
  note?: string,
): Promise<PdfSource> => {
  const source = await fileSource(path);
  return {
    ...source,
    askPassword: (wasWrong) => askPdfPassword(path, wasWrong, note),
  };
};
