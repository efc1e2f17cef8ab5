import { toMarkdown } from "@right-click/common/export/markdown";
import { toCsv } from "@right-click/common/export/spreadsheet";
import { toText } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import { t } from "i18next";
import { Share } from "react-native";
import { splitName } from "@/files/names";
import { saveFile } from "@/files/output";
import { parentOf } from "@/files/paths";
import type { Content } from "@/files/types";
import { settings } from "@/storage/settings";
import type { FormatName } from "@/storage/unfinishedJobs";
import { copyAndQuote } from "@/text/reading/clipboard";
import { hasText, type Reading } from "@/text/reading/reading";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

interface Format {
  ending: string;
  write: (
    pages: PageLayout[],
    reading: Reading,
    signal: AbortSignal,
  ) => Content;
}

/** As the result screen shows it: in paragraphs, or with the page's line breaks. */
export const plainText = (pages: PageLayout[]) =>
  toText(pages, { keepLineBreaks: settings.get().keepLineBreaks });

const searchablePdf = (isUpright: boolean): Format => ({
  ending: "-searchable.pdf",
  write:
    (pages, { file, state }, signal) =>
    async (write) => {
      const sources = [await fileSource(file.path)];
      const { password } = state.getState();
      await runTask(
        "makeSearchablePdf",
        { sources, password, pages, isUpright, write },
        signal,
      );
    },
});

const formats: Record<FormatName, Format> = {
  txt: { ending: ".txt", write: (pages) => `${plainText(pages)}\n` },
  md: { ending: ".md", write: toMarkdown },
  csv: { ending: ".csv", write: toCsv },
  pdf: searchablePdf(false),
  uprightPdf: searchablePdf(true),
};

/** Saves a file's text beside it, corrections included. Gives the new path. */
export const saveAs = async (
  reading: Reading,
  format: FormatName,
  signal: AbortSignal,
) => {
  const { name, path } = reading.file;
  if (!hasText(reading.state.getState()))
    throw new Error(t("ocr.noTextIn", { name }));
  const { ending, write } = formats[format];
  const content = write(await reading.loadPages(), reading, signal);
  return saveFile(parentOf(path), splitName(name).stem + ending, content, {
    signal,
  });
};

/** Hands the text to the share sheet, or to the clipboard where a browser has none. */
export const shareText = async (reading: Reading) => {
  const message = plainText(await reading.loadPages());
  await Share.share({ message }).catch((error: Error) =>
    error.name === "AbortError" ? undefined : copyAndQuote(message),
  );
};
