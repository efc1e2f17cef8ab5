import { best } from "@right-click/common/layout/lists";
import { angleOf } from "@right-click/common/page/geometry";
import { keepWords } from "@right-click/common/page/runs";
import type { Point, TextRun, Word } from "@right-click/common/page/words";
import { grow } from "@/documents/rect";
import { centreOf, searchByBox } from "@/ink/boxes";
import { type Box, heightOf, type Mark, middleOf } from "@/ink/marks";
import type { Sheet } from "@/ink/sheet";
import { DOUBTFUL } from "@/ocr/wellRead";

/** A word that was read, where it lies on the sheet, and the marks that it stands for. */
export type Entry = Box & {
  word: Word;
  marks: Mark[];
  isLevel: boolean;
  isStruck?: boolean;
};

export const markForChecking = (word: Word) => {
  word.confidence = Math.min(word.confidence, DOUBTFUL);
};

/** In units: how far outside its word's box a mark's centre may lie. */
const SLACK = 0.2;

/** Keeps account of which word stands for each mark of ink. The rest are `loose`. */
export const openLedger = (runs: TextRun[], sheet: Sheet) => {
  const level = angleOf(
    sheet.quadOnPage({ left: 0, top: 0, right: 1, bottom: 1 }),
  );
  const lines = runs.map((run) => ({
    run,
    entries: run.words.map((word): Entry => ({
      ...sheet.boxOnSheet(word.box),
      word,
      marks: [],
      isLevel: Math.cos(angleOf(word.box) - level) > 0.95,
    })),
  }));
  const search = searchByBox(
    lines.flatMap(({ entries }) => entries),
    2 * sheet.unit,
  );
  const loose = new Set<Mark>();
  const added: TextRun[] = [];

  const within = (box: Box) => search(box).filter(({ isStruck }) => !isStruck);

  /** The word whose box holds the point, or else the nearest within `reach`. */
  const at = ([x, y]: Point, reach = 0) =>
    best(
      within(grow({ left: x, right: x, top: y, bottom: y }, reach)),
      ({ left, right, top, bottom }) =>
        -Math.max(left - x, x - right, top - y, y - bottom),
    );

  /** The nearest word on the line that runs through the box. */
  const beside = (box: Box, reach = sheet.grey.width) => {
    const y = middleOf(box);
    const row = {
      left: box.left - reach,
      right: box.right + reach,
      top: y,
      bottom: y,
    };
    return best(
      within(row).filter(({ isLevel }) => isLevel),
      ({ left, right }) => -Math.max(left - box.right, box.left - right),
    );
  };

  return {
    ...sheet,
    loose,
    within,
    at,
    beside,
    /** The words of each run. */
    lines: () =>
      lines.map(({ entries }) => entries.filter(({ isStruck }) => !isStruck)),
    enter: (marks: Mark[]) => {
      for (const mark of marks) {
        const entry = at(centreOf(mark), SLACK * sheet.unit);
        if (entry && heightOf(mark) < 2.5 * heightOf(entry))
          entry.marks.push(mark);
        else loose.add(mark);
      }
    },
    /** Takes back a word that was misread, which leaves its marks loose. */
    strike: (entry: Entry) => {
      entry.isStruck = true;
      for (const mark of entry.marks) loose.add(mark);
    },
    /** Writes down a sign that is known by its shape, as tall as the line that it is on. */
    add: (text: string, box: Box, confidence: number) => {
      const height = Math.max(heightOf(beside(box) ?? box), heightOf(box));
      const [top, bottom] = [-0.5, 0.5].map(
        (side) => middleOf(box) + side * height,
      );
      added.push({
        words: [
          { text, confidence, box: sheet.quadOnPage({ ...box, top, bottom }) },
        ],
      });
    },
    runs: (): TextRun[] => {
      const struck = new Set(
        lines.flatMap(({ entries }) =>
          entries.filter(({ isStruck }) => isStruck).map(({ word }) => word),
        ),
      );
      const kept = keepWords(runs, (word) => !struck.has(word));
      for (const { words } of kept) delete words[0].isJoinedToPrevious;
      return [...kept, ...added];
    },
  };
};

export type Ledger = ReturnType<typeof openLedger>;
