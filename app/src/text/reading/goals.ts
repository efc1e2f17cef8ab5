import { tablesOf, wordsOf } from "@right-click/common/page/contents";
import { isDoubtfulFigure, isGap } from "@right-click/common/search/pageText";
import { t } from "i18next";
import { nameOf } from "@/files/paths";
import type { Goal } from "@/storage/unfinishedJobs";
import { keptDocuments } from "@/text/kept/keptText";
import { isOnShow } from "@/text/kept/searchKeptText";
import { plainText, saveAs } from "@/text/reading/outputs";
import { isRead, type Reading } from "@/text/reading/reading";

export interface Outcome {
  /** Why there was nothing to do. */
  skipped?: string;
  saved?: string;
  /** To be copied. */
  text?: string;
  unreadCount?: number;
  /** Places whose print could not be read. */
  gapCount?: number;
  /** Doubtful figures in the tables that were saved. */
  figureCount?: number;
  /** It has a password, so none of its text is kept. */
  isSecret?: boolean;
}

export const copyOf = (id = "") =>
  keptDocuments().find(
    ({ originalId, path }) => originalId === id && isOnShow(path),
  );

/** Why a file among many needs no searchable copy, if it does not. */
export const whySearchable = async ({ id, state, keepOwnText }: Reading) => {
  const copy = copyOf(id);
  if (copy) return t("ocr.skipped.hasCopy", { name: nameOf(copy.path) });
  await keepOwnText();
  return state.getState().isSearchable
    ? t("ocr.skipped.isSearchable")
    : undefined;
};

/** Does with a file that has been read what it was read for. */
export const reachGoal = async (
  reading: Reading,
  goal: Goal,
  signal: AbortSignal,
): Promise<Outcome> => {
  const { summaries, password } = reading.state.getState();
  const facts = {
    unreadCount: summaries.filter((page) => !isRead(page)).length,
    isSecret: password !== undefined,
  };
  if (goal === "read") return facts;

  const pages = await reading.loadPages();
  const gapCount = pages.flatMap(wordsOf).filter(isGap).length;
  if (goal === "copy") return { ...facts, gapCount, text: plainText(pages) };

  const isSheet = goal === "csv" || goal === "xlsx";
  const inTables = isSheet
    ? pages.flatMap((page) => wordsOf({ ...page, blocks: tablesOf(page) }))
    : [];
  if (goal === "csv" && inTables.length === 0)
    return { ...facts, skipped: t("ocr.skipped.noTable") };
  return {
    ...facts,
    gapCount,
    figureCount: inTables.filter(isDoubtfulFigure).length,
    saved: await saveAs(reading, pages, goal, signal),
  };
};
