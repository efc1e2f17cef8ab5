import { median } from "@right-click/common/layout/lists";
import type { PageInk } from "@right-click/common/page/ink";
import type { TextRun } from "@right-click/common/page/words";
import { checkAmounts } from "@/ink/proof/amounts";
import { findAreas } from "@/ink/areas";
import { markBold } from "@/ink/proof/bold";
import { centreOf, holds } from "@/ink/boxes";
import { findCombs } from "@/ink/doubts/combs";
import type { Doubt } from "@/ink/doubts/doubt";
import { strayDoubts } from "@/ink/doubts/strays";
import { turnedDoubts } from "@/ink/doubts/turned";
import {
  hasFewIdeographs,
  removeStrayIdeographs,
} from "@/ink/proof/ideographs";
import { type Ledger, openLedger } from "@/ink/ledger";
import { type Mark, marksOf, shapesOf, widthOf } from "@/ink/marks";
import { proofread } from "@/ink/proof/proofread";
import { liftRules } from "@/ink/rules";
import { contrastOf } from "@/ink/shapes";
import { sheetOf } from "@/ink/sheet";
import { readCheckBoxes } from "@/ink/signs/checkBoxes";
import { findLeaders, liftLeaders } from "@/ink/signs/leaders";
import { readLoneSigns } from "@/ink/signs/loneSigns";
import { mendTravelCodes } from "@/ink/proof/travelCodes";
import type { Raster } from "@/pixels/raster";

/** In the page's pixels. `runs` are those that were read, put right by their ink. */
export type Survey = {
  ink: Omit<PageInk, "unread">;
  runs: TextRun[];
  doubts: Doubt[];
  isLatin: boolean;
  hasLeaders: boolean;
};

/** Of the contrast of the page's letters: a fainter mark is a crease, or shows through from the back. */
const LEAST_CONTRAST = { mark: 0.45, blurredWord: 0.2 };
/** In pixels of the sheet. */
const LEAST_AREA = 3;

const forgetFaintMarks = (ledger: Ledger) => {
  const letters = ledger.lines().flatMap((line) => line[0]?.marks[0] ?? []);
  const usual = median(letters.map((mark) => contrastOf(ledger, mark)));
  for (const mark of ledger.loose) {
    const kind = widthOf(mark) > 1.5 * ledger.unit ? "blurredWord" : "mark";
    if (contrastOf(ledger, mark) < LEAST_CONTRAST[kind] * usual)
      ledger.loose.delete(mark);
  }
};

/** Holds the words that were read against the page's ink, and describes what else it shows. */
export const surveyInk = ({
  page,
  runs,
}: {
  page: Raster;
  runs: TextRun[];
}): Survey => {
  const ledger = openLedger(runs, sheetOf(page, runs));
  const { toPage, quadOnPage, pixel, loose } = ledger;
  const isLatin = hasFewIdeographs(runs);
  const rules = liftRules(ledger);
  const allMarks = marksOf(shapesOf(ledger.mask)).filter(
    ({ area }) => area >= LEAST_AREA,
  );
  ledger.enter(allMarks);
  const combs = findCombs(ledger, rules, allMarks);
  const { fills, pictures, isOnPaper } = findAreas(ledger);
  const isFree = (mark: Mark) =>
    isOnPaper(mark) && !combs.boxes.some((box) => holds(box, centreOf(mark)));
  const marks = allMarks.filter(isFree);

  readCheckBoxes(ledger, marks, isLatin);
  const leaders = findLeaders(marks, ledger.unit);
  const shaken = liftLeaders(ledger, leaders, marks);
  if (isLatin) removeStrayIdeographs(ledger);
  for (const mark of loose) if (!isFree(mark)) loose.delete(mark);
  forgetFaintMarks(ledger);
  const turned = isLatin ? turnedDoubts(ledger) : [];
  readLoneSigns(ledger, isLatin);
  const miscounted = proofread(ledger);
  mendTravelCodes(ledger);
  markBold(ledger);
  const doubts = [
    ...combs.doubts,
    ...turned,
    ...strayDoubts(ledger, shaken),
    ...miscounted,
    ...checkAmounts(ledger),
  ];
  return {
    ink: {
      rules: rules
        .filter(
          ({ from, to }) =>
            !pictures.some(
              (picture) => holds(picture, from) && holds(picture, to),
            ),
        )
        .map(({ from, to, thickness }) => ({
          from: toPage(from),
          to: toPage(to),
          thickness: thickness * pixel,
        })),
      fills: fills.map(quadOnPage),
      pictures: pictures.map(quadOnPage),
    },
    runs: ledger.runs(),
    doubts,
    isLatin,
    hasLeaders: leaders.length > 0,
  };
};
