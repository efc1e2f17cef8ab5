import { zodResolver } from "@hookform/resolvers/zod";
import { pageRangesSchema } from "@right-click/common/api/pageRanges";
import { t } from "i18next";
import range from "lodash/range";
import { Controller, useForm } from "react-hook-form";
import * as z from "zod";
import { Choices } from "@/common/components/Choices";
import { FormField } from "@/common/components/FormField";
import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { showDialog } from "@/common/dialogs/showDialog";
import { attempt } from "@/common/toast/toast";
import { runOnFile } from "@/text/reading/ocrJobs";
import type { Reading } from "@/text/reading/reading";
import type { Rereading } from "@/text/reading/readPages";

interface ReadAgainProps {
  pageCount: number;
  pageNumber: number;
  close: (again: Rereading | null) => void;
}

/** The languages that every server has, each under its own name. */
const LANGUAGES = {
  eng: "English",
  spa: "Español",
  fra: "Français",
  deu: "Deutsch",
  por: "Português",
  pol: "Polski",
  ces: "Čeština",
  hun: "Magyar",
  ron: "Română",
  slk: "Slovenčina",
  tur: "Türkçe",
  vie: "Tiếng Việt",
  rus: "Русский",
  ukr: "Українська",
  ell: "Ελληνικά",
  ara: "العربية",
  heb: "עברית",
  hin: "हिन्दी",
  tha: "ไทย",
  kor: "한국어",
  chi_sim: "简体中文",
  chi_tra: "繁體中文",
  jpn: "日本語",
};
const ROTATIONS = ["0", "90", "180", "270"] as const;

const rereadingSchema = (total: number) =>
  z
    .object({
      pages: z.string().transform((typed, context) => {
        const ranges = pageRangesSchema.safeParse(typed).data;
        if (ranges?.every(({ last }) => last <= total))
          return new Set(
            ranges.flatMap(({ first, last }) => range(first, last + 1)),
          );
        context.addIssue(t("ocr.again.badPages", { total }));
        return z.NEVER;
      }),
      language: z.string(),
      rotation: z.enum(["", ...ROTATIONS]),
    })
    .transform(({ pages, language, rotation }): Rereading => ({
      numbers: pages,
      hints: {
        language: language || undefined,
        rotation: rotation || undefined,
      },
    }));

const ReadAgainDialog = ({ pageCount, pageNumber, close }: ReadAgainProps) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rereadingSchema(pageCount)),
    defaultValues: {
      pages: String(pageNumber),
      language: "",
      rotation: "" as const,
    },
  });
  const automatic = { value: "", label: t("ocr.again.automatic") };
  const options = {
    rotation: ROTATIONS.map((value) => ({ value, label: `${value}°` })),
    language: Object.entries(LANGUAGES).map(([value, label]) => ({
      value,
      label,
    })),
  };

  return (
    <Dialog
      title={t("ocr.again.title")}
      message={t("ocr.again.warning")}
      onDismiss={() => close(null)}
      buttons={
        <DialogButtons
          confirmLabel={t("ocr.again.confirm")}
          onCancel={() => close(null)}
          onConfirm={() => attempt(handleSubmit((again) => close(again)))}
        />
      }
    >
      {pageCount > 1 && (
        <FormField
          control={control}
          name="pages"
          label={t("ocr.again.pages")}
          hint={t("ocr.again.pagesHint", { total: pageCount })}
        />
      )}
      {(["rotation", "language"] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <Choices
              label={t(`ocr.again.${name}`)}
              options={[automatic, ...options[name]]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Dialog>
  );
};

/** Asks which pages to read again and how, offering this one first. */
export const readAgain = async (
  { file, state }: Reading,
  pageNumber: number,
) => {
  const pageCount = state.getState().summaries.length;
  const again = await showDialog<Rereading | null>((close) => (
    <ReadAgainDialog
      pageCount={pageCount}
      pageNumber={pageNumber}
      close={close}
    />
  ));
  if (again) await runOnFile({ paths: [file.path], goal: "read", again });
};
