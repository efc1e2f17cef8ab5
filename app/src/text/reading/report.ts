import { t } from "i18next";
import compact from "lodash/compact";
import sumBy from "lodash/sumBy";
import { describeSaved } from "@/common/format";
import { showToast, type ToastButton } from "@/common/toast/toast";
import { nameOf } from "@/files/paths";
import { statEntry } from "@/files/read";
import { selectionOf } from "@/files/selection";
import { shareFiles } from "@/files/share";
import type { FileEntry } from "@/files/types";
import { messageOf } from "@/i18n/messageOf";
import { navigate } from "@/navigation/navigate";
import type { OcrOptions } from "@/navigation/screenParams";
import type { Batch, BatchFile } from "@/text/reading/batch";
import { copyAndQuote } from "@/text/reading/clipboard";
import type { Outcome } from "@/text/reading/goals";
import { joinTexts } from "@/text/reading/outputs";

export const openResult = (entry: FileEntry, options?: OcrOptions) =>
  navigate("ConvertToolkit", {
    ...selectionOf([entry]),
    tab: "ocr",
    ...options,
  });

export const openList = ({ id }: Batch) =>
  navigate("ConvertToolkit", {
    entries: [],
    folder: "",
    isBackground: false,
    tab: "ocr",
    batchId: id,
  });

export const shareButton = (path: string): ToastButton => ({
  label: t("ocr.share"),
  run: () => shareFiles([path]),
});

/** What is not as the user would assume, a sentence each. */
export const caveatsOf = (files: Outcome[]): string[] =>
  (["unreadCount", "gapCount", "figureCount"] as const).flatMap((kind) => {
    const count = sumBy(files, kind);
    return count ? t(`ocr.caveats.${kind}`, { count }) : [];
  });

export const reasonOf = ({ status, error, skipped }: BatchFile) =>
  status === "failed" ? messageOf(error) : skipped;

const describeSkipped = (files: BatchFile[]) => {
  const skipped = files.filter(reasonOf);
  if (skipped.length === 0) return [];
  const [first] = skipped;
  return t("ocr.skipped.files", {
    count: skipped.length,
    name: nameOf(first.path),
    reason: String(reasonOf(first)),
  });
};

/** Leads to whatever needs a look, or else shares what was saved. */
const buttonFor = ({
  path,
  saved,
  figureCount,
  gapCount,
  skipped,
}: BatchFile) => {
  if (!figureCount && !gapCount && !skipped)
    return saved ? shareButton(saved) : undefined;
  return {
    label: t(skipped ? "ocr.showText" : "ocr.check"),
    run: async () =>
      openResult(await statEntry(path), skipped ? {} : { start: "doubt" }),
  };
};

/** Says what was copied or saved, and what was skipped and why. */
export const report = async (
  files: BatchFile[],
  {
    texts,
    button = files.length === 1 ? buttonFor(files[0]) : undefined,
  }: { texts?: (string | undefined)[]; button?: ToastButton } = {},
) => {
  const notes = caveatsOf(files).concat(describeSkipped(files));
  if (texts) {
    const parts = files.flatMap(({ path }, at) =>
      texts[at] ? { name: nameOf(path), text: texts[at] } : [],
    );
    const note =
      notes.length > 0 ? [t("common.copied"), ...notes].join(". ") : undefined;
    return copyAndQuote(joinTexts(parts, files.length > 1), note, button);
  }
  const saved = compact(files.map((file) => file.saved));
  showToast(
    compact([saved.length && describeSaved(saved), ...notes]).join(". ") ||
      t("ocr.batch.progress", { done: files.length, count: files.length }),
    button,
  );
};
