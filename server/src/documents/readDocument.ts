import { randomUUID } from "node:crypto";
import type { OcrFields } from "@right-click/common/api/ocr";
import type { PageRange } from "@right-click/common/api/pageRanges";
import type { PageWords } from "@right-click/common/page/pageWords";
import pLimit from "p-limit";
import { ApiError } from "@/apiError";
import type { Format } from "@/documents/format";
import type { PackedPage } from "@/documents/packedPage";
import { createPageReader } from "@/documents/readPage";
import type { Engine } from "@/ocr/engine";
import type { Workers } from "@/workers/pool";

export type ReadOptions = Pick<
  OcrFields,
  "password" | "pages" | "language" | "rotation"
> & {
  /** Further work on each page that was read, done while it holds its room in memory. */
  afterPage?: (page: {
    format: Format;
    number: number;
    words: PageWords;
  }) => Promise<void>;
};

export type ReadDocument = { format: Format; pages: PackedPage[] };

/** The chosen pages' numbers, each once, in the document's order. */
const choosePages = (pageCount: number, ranges?: PageRange[]) => {
  const numbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  if (!ranges) return numbers;
  const beyond = ranges.find(({ last }) => last > pageCount);
  if (beyond)
    throw new ApiError(
      "page_out_of_range",
      `Page ${beyond.last} was asked for, but the last page is ${pageCount}.`,
    );
  return numbers.filter((number) =>
    ranges.some(({ first, last }) => number >= first && number <= last),
  );
};

/**
 * Reads a PDF or an image. A page that cannot be read carries its failure and
 * spares the others; if that leaves no text at all, the failure is thrown.
 */
export const readDocument = async (
  bytes: Uint8Array,
  { password, pages: ranges, language, rotation, afterPage }: ReadOptions,
  engine: Engine,
  workers: Workers,
): Promise<ReadDocument> => {
  const { format, pageCount, hasMasks, isHuge } = await workers.run(
    "inspectDocument",
    {
      bytes,
      password,
    },
  );
  const readPage = createPageReader(
    { id: randomUUID(), bytes, password, format, hasMasks },
    { language, rotation },
    engine,
    workers,
  );
  const withRoom = isHuge ? workers.withAllRoom : workers.withPageRoom;
  // One page more than there are threads keeps them busy and bounds the memory.
  const pages = await pLimit(workers.size + 1).map(
    choosePages(pageCount, ranges),
    (number) =>
      withRoom(async () => {
        const { words, ...page } = await readPage(number, Boolean(afterPage));
        if (words) await afterPage?.({ format, number, words });
        return page;
      }),
  );

  const failure = pages.find((page) => page.failure)?.failure;
  if (failure && !pages.some(({ packed }) => packed.hasText)) throw failure;
  return {
    format,
    pages: pages.map(({ packed, failure }) => ({
      ...packed,
      failure: failure && { code: failure.code, message: failure.message },
    })),
  };
};
