import { distance } from "@right-click/common/page/geometry";
import type { PageInk } from "@right-click/common/page/ink";
import type { TextRun } from "@right-click/common/page/words";
import { findAreas } from "@/ink/areas";
import { centreOf } from "@/ink/boxes";
import { marksOf, shapesOf } from "@/ink/marks";
import { placeWords } from "@/ink/placedWords";
import { liftRules } from "@/ink/rules";
import { sheetOf } from "@/ink/sheet";
import type { Raster } from "@/pixels/raster";

/** Describes what a page shows beside the words that were read on it, in its pixels. */
export const surveyInk = async ({ page, runs }: { page: Raster; runs: TextRun[] }): Promise<PageInk> => {
  const sheet = await sheetOf(page, runs);
  const { toPage, quadOnPage, unit } = sheet;
  const words = placeWords(runs, sheet);
  const rules = liftRules(sheet, words);
  const loose = marksOf(shapesOf(sheet.mask)).filter((mark) => !words.at(centreOf(mark), unit / 6));
  const { fills, pictures } = findAreas(sheet, words, loose);
  const pixel = distance(toPage([0, 0]), toPage([1, 0]));
  return {
    rules: rules.map(({ from, to, thickness }) => ({ from: toPage(from), to: toPage(to), thickness: thickness * pixel })),
    fills: fills.map(quadOnPage),
    pictures: pictures.map(quadOnPage),
    unread: [],
  };
};
