import { t } from "i18next";
import * as z from "zod";
import { nameProblem } from "@/files/names";
import type { Template } from "@/storage/templates";

export const templateFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => t("common.required") }),
  extension: z
    .string()
    .trim()
    .overwrite((typed) => typed.replace(/^\.+/, ""))
    .refine((extension) => !nameProblem(`a.${extension}`), {
      error: () => t("templates.badExtension"),
    }),
  body: z.string(),
});

/** ".md", or nothing for a template without an extension. */
export const suffixOf = (template?: Template) =>
  template?.extension ? `.${template.extension}` : "";
