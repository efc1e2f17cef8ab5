import { t } from "i18next";
import * as z from "zod";
import { defaultSuffix } from "@/features/Images/services/builtInSizes";
import { nameProblem } from "@/files/names";
import { SIZE_LIMITS, type SizeTemplate } from "@/storage/sizeTemplates";

const { min, max, count } = SIZE_LIMITS;
const outOfRange = { error: () => t("images.resize.sideRange", { min, max }) };

const side = z
  .string()
  .transform(Number)
  .pipe(z.int(outOfRange).min(min, outOfRange).max(max, outOfRange));

const size = z
  .object({
    w: side,
    h: side,
    suffix: z.string().refine((text) => !nameProblem(`a${text}`), {
      error: () => t("images.resize.badSuffix"),
    }),
  })
  .transform(({ w, h, suffix }) => ({
    w,
    h,
    suffix: suffix.trim() || defaultSuffix(w, h),
  }));

export const sizeTemplateFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => t("common.required") }),
  sizes: z.array(size).min(1).max(count),
});

export const BLANK_SIZE = { w: "", h: "", suffix: "" };

/** A default suffix shows as blank, so that it follows a changed size. */
export const toFormValues = (template?: SizeTemplate) => ({
  name: template?.name ?? "",
  sizes: template?.sizes.map(({ w, h, suffix }) => ({
    w: String(w),
    h: String(h),
    suffix: suffix === defaultSuffix(w, h) ? "" : suffix,
  })) ?? [BLANK_SIZE],
});
