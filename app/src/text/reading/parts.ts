import type { OcrForm } from "@right-click/common/api/ocr";
import { formatOfSource } from "@right-click/workbench/image/formatOfSource";
import type { Reading } from "@/text/reading/reading";
import {
  MAX_PART_BYTES,
  type Part,
  readPart,
  SLOT_BYTES,
} from "@/text/reading/scheduler";

/** Cuts a file into parts that are small enough to send. */
export const openParts = async (
  { file, state, source, open }: Reading,
  signal: AbortSignal,
  hints?: OcrForm,
) => {
  const whole = await source();
  const send = (
    numbers: number[],
    upload: Part["upload"],
    fields?: OcrForm,
  ) => {
    const size = typeof upload === "string" ? whole.size : upload.length;
    const { password } = state.getState();
    return readPart(
      { numbers, upload, size, fields: { password, ...fields, ...hints } },
      signal,
    );
  };
  const sendWhole = (numbers: number[]) =>
    send(numbers, file.path, { pages: numbers.join(",") });

  const format = await formatOfSource(whole);
  const isPaged = format === "pdf" || format === "tiff";
  const isSmall = whole.size <= SLOT_BYTES;
  // A small file's first page is on its way while the device still counts the pages.
  const isUntried = !state.getState().summaries[0];
  const firstPage = isPaged && isUntried && isSmall && sendWhole([1]);
  void Promise.allSettled([firstPage]);
  const pageCount = isPaged ? (await open()).pageCount : 1;

  /** Null if these pages are too large to go together. One page always goes. */
  const read = async (numbers: number[]) => {
    if (
      firstPage &&
      numbers[0] === 1 &&
      state.getState().password === undefined
    )
      return firstPage;
    if (pageCount === 1 && whole.size <= MAX_PART_BYTES)
      return sendWhole(numbers);
    const { cut, shrink, withOwnText } = await open();
    const isAlone = numbers.length === 1;
    const part = await cut(numbers, isAlone ? MAX_PART_BYTES : SLOT_BYTES * 2);
    if (part) return send(numbers, part);
    if (isSmall) return sendWhole(numbers);
    if (!isAlone) return null;
    const [page] = await send(
      numbers,
      await shrink(numbers[0], MAX_PART_BYTES),
    );
    return [await withOwnText(page)];
  };

  return { pageCount, read };
};
