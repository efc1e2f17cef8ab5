import { toMarkdown } from "@right-click/common/export/markdown";
import { toCsv } from "@right-click/common/export/spreadsheet";
import { toText } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import type { ReadFile } from "@right-click/workbench/tasks/writeOfficeFile";
import { t } from "i18next";
import { splitName } from "@/files/names";
import { saveFile } from "@/files/output";
import { joinPath, parentOf } from "@/files/paths";
import { inTurn } from "@/files/task";
import type { Content, Task } from "@/files/types";
import { settings } from "@/storage/settings";
import type { FormatName } from "@/storage/unfinishedJobs";
import { withCodes } from "@/text/reading/codes";
import { withReading } from "@/text/reading/holdReading";
import { hasText, type Reading } from "@/text/reading/reading";
import { noteCopy, saveCopyOnce } from "@/text/reading/searchableCopies";
import { runTask } from "@/workbench/runTask";

type Input = ReadFile & { password?: string };

interface Format {
  ending: string;
  write: (files: Input[], signal: AbortSignal) => Content;
}

/** As the result screen shows it: in paragraphs, or with the page's line breaks. */
export const plainText = (pages: PageLayout[]) =>
  toText(pages, { keepLineBreaks: settings.get().keepLineBreaks });

/** Of several files, each part stands under its file's name. */
export const joinTexts = (
  parts: { name: string; text: string }[],
  isOneOfMany = parts.length > 1,
) =>
  parts
    .map(({ name, text }) => (isOneOfMany ? `=== ${name} ===\n${text}` : text))
    .join("\n\n");

const officeFile = (format: "docx" | "xlsx"): Format => ({
  ending: `.${format}`,
  write: (files, signal) => (write) =>
    runTask("writeOfficeFile", { format, files, write }, signal),
});

const searchablePdf = (isUpright: boolean): Format => ({
  ending: "-searchable.pdf",
  write: (files, signal) => (write) => {
    if (files.length > 1)
      return runTask("joinSearchablePdfs", { files, write }, signal);
    const [{ source, password, pages }] = files;
    return runTask(
      "makeSearchablePdf",
      { sources: [source], password, pages, isUpright, write },
      signal,
    );
  },
});

const formats: Record<FormatName, Format> = {
  txt: {
    ending: ".txt",
    write: (files) =>
      `${joinTexts(files.map(({ name, pages }) => ({ name, text: plainText(pages) })))}\n`,
  },
  md: { ending: ".md", write: ([{ pages }]) => toMarkdown(pages) },
  docx: officeFile("docx"),
  xlsx: officeFile("xlsx"),
  csv: { ending: ".csv", write: ([{ pages }]) => toCsv(pages) },
  pdf: searchablePdf(false),
  uprightPdf: searchablePdf(true),
};

const isPdf = (format: FormatName) => formats[format].ending.endsWith(".pdf");

/** A PDF shows its codes, and a CSV holds only tables. */
const inputOf = async (
  reading: Reading,
  pages: PageLayout[],
  format: FormatName,
  signal: AbortSignal,
): Promise<Input> => ({
  name: reading.file.name,
  source: await reading.source(),
  password: reading.state.getState().password,
  pages:
    isPdf(format) || format === "csv"
      ? pages
      : await withCodes(reading, pages, signal),
});

/** Saves a file's text beside it, corrections included. Gives the new path. */
export const saveAs = async (
  reading: Reading,
  pages: PageLayout[],
  format: FormatName,
  signal: AbortSignal,
) => {
  const { name, path } = reading.file;
  if (!hasText(reading.state.getState()))
    throw new Error(t("ocr.noTextIn", { name }));
  const { ending, write } = formats[format];
  const content = write(
    [await inputOf(reading, pages, format, signal)],
    signal,
  );
  const [folder, newName] = [parentOf(path), splitName(name).stem + ending];
  const save = () => saveFile(folder, newName, content, { signal });
  const saved = await (format === "pdf"
    ? saveCopyOnce(joinPath(folder, newName), reading, save, signal)
    : save());
  reading.state.setState({ hasUnsavedEdits: false });
  if (format === "uprightPdf") await noteCopy(saved, reading);
  return saved;
};

export const JOINT_FORMATS = ["txt", "docx", "xlsx", "pdf"] as const;
export type JointFormat = (typeof JOINT_FORMATS)[number];

/** Saves the kept text of several files as one. */
export const saveTogether = async (
  files: { path: string; name: string }[],
  { folder, stem }: { folder: string; stem: string },
  format: JointFormat,
  task: Required<Task>,
) => {
  const { signal } = task;
  const inputs = await inTurn(files, task, async ({ path, name }) => ({
    ...(await withReading(path, signal, async (reading) =>
      inputOf(reading, await reading.loadPages(), format, signal),
    )),
    name,
  }));
  const { ending, write } = formats[format];
  return saveFile(folder, stem + ending, write(inputs, signal), { signal });
};
