import { layOutPage } from "@right-click/common/layout/layOutPage";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Rotation, TextRun } from "@right-click/common/page/words";
import { createCompoundTest } from "@/documents/compounds";
import { type PackedPage, packPage } from "@/documents/packedPage";
import { toPageWords } from "@/documents/pageWords";
import type { SourcePage } from "@/documents/source";

export type PageOrder = {
  number: number;
  rotation?: Rotation;
  /** Loose words are slow to pass between threads, so they come only when asked for. */
  withWords: boolean;
};

export type FinishedPage = { packed: PackedPage; words?: PageWords };

/** Lays out a page's own text together with the runs that OCR found on it. */
export const finishPage = ({
  page,
  read,
  number,
  rotation,
  withWords,
}: PageOrder & { page: SourcePage; read: TextRun[] }): FinishedPage => {
  const words = toPageWords(page, read, rotation);
  const layout = layOutPage(words, number, createCompoundTest(words.runs));
  return { packed: packPage(layout), words: withWords ? words : undefined };
};
