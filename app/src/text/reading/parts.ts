import type { OcrForm } from "@right-click/common/api/ocr";
import { formatOfSource } from "@right-click/workbench/image/formatOfSource";
import { Semaphore } from "async-mutex";
import once from "lodash/once";
import { stopIfCancelled } from "@/files/task";
import { RemoteError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import type { Upload } from "@/remote/types";
import type { Reading } from "@/text/reading/reading";
import { fileSource } from "@/workbench/fileSource";
import { askPdfPassword } from "@/workbench/pdfSource";
import { openTask } from "@/workbench/runTask";

/** Some of a document's pages, in the form in which they are sent. */
interface Part {
  numbers: number[];
  upload: Upload;
  size: number;
  fields?: OcrForm;
  /** The server sees only a picture of the page, and not its own text. */
  isPicture?: boolean;
}

/** All the slots together take 24 s at 2 Mbit/s, which leaves the server 36 s. */
const SLOT_BYTES = 1_500_000;
const SLOT_COUNT = 4;
const MAX_PART_BYTES = SLOT_BYTES * SLOT_COUNT;

const slots = new Semaphore(SLOT_COUNT);

/** Reads a part as soon as the calls under way leave room for its bytes. */
export const readPart = (part: Part, signal: AbortSignal, hints?: OcrForm) =>
  slots.runExclusive(
    async () => {
      stopIfCancelled(signal);
      const fields = { ...part.fields, ...hints, layout: "true" } as const;
      const { layout } = await remoteTools.ocr(part.upload, { signal }, fields);
      if (layout?.length !== part.numbers.length)
        throw new RemoteError("notOurServer");
      return layout.map((page, at) => ({ ...page, number: part.numbers[at] }));
    },
    Math.min(Math.ceil(part.size / SLOT_BYTES) || 1, SLOT_COUNT),
  );

/** Opens a file for cutting into parts, asking for its password if it has one. */
export const openParts = async (
  { file, state }: Reading,
  signal: AbortSignal,
) => {
  const source = await fileSource(file.path);
  let { password } = state.getState();

  const askPassword = async (wasWrong: boolean) => {
    if (wasWrong || password === undefined)
      password = (await askPdfPassword(file.name, wasWrong)) ?? undefined;
    return password ?? null;
  };
  const open = once(() =>
    openTask("openPagedFile", { source: { ...source, askPassword } }, signal),
  );

  const whole = (numbers: number[]): Part => ({
    numbers,
    upload: file.path,
    size: source.size,
    fields: { password, pages: numbers.join(",") },
  });

  const format = await formatOfSource(source);
  const isPaged = format === "pdf" || format === "tiff";
  // A small file's first page is on its way while the device still counts the pages.
  const isUntried = state.getState().summaries.length === 0;
  const firstPage =
    isPaged && isUntried && source.size <= SLOT_BYTES
      ? readPart(whole([1]), signal)
      : undefined;
  void Promise.allSettled([firstPage]);
  const pageCount = isPaged ? (await open()).pageCount : 1;
  state.setState({ password });

  const partOf = async (numbers: number[]): Promise<Part | null> => {
    if (pageCount === 1 && source.size <= MAX_PART_BYTES) return whole(numbers);
    const { cut, shrink } = await open();
    const isAlone = numbers.length === 1;
    const pages = await cut(numbers, isAlone ? MAX_PART_BYTES : SLOT_BYTES * 2);
    if (pages)
      return {
        numbers,
        upload: pages,
        size: pages.length,
        fields: { password },
      };
    if (source.size <= SLOT_BYTES) return whole(numbers);
    if (!isAlone) return null;
    const picture = await shrink(numbers[0], MAX_PART_BYTES);
    return { numbers, upload: picture, size: picture.length, isPicture: true };
  };

  /** Null if these pages are too large to go together. One page always goes. */
  const read = async (numbers: number[], hints?: OcrForm) => {
    if (firstPage && numbers[0] === 1 && password === undefined)
      return firstPage;
    const part = await partOf(numbers);
    if (!part) return null;
    const pages = await readPart(part, signal, hints);
    if (!part.isPicture) return pages;
    const { markOwnText } = await open();
    return [await markOwnText(pages[0])];
  };

  return { pageCount, read };
};
