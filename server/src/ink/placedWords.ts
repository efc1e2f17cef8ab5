import { best } from "@right-click/common/layout/lists";
import type { Point, TextRun, Word } from "@right-click/common/page/words";
import { grow } from "@/documents/rect";
import { searchByBox } from "@/ink/boxes";
import type { Box, Mark } from "@/ink/marks";
import type { Sheet } from "@/ink/sheet";

/** A word that was read, where it lies on the sheet, and the marks that it is made of. */
export type PlacedWord = Box & { word: Word; run: TextRun; marks: Mark[] };

export type PlacedWords = {
  all: PlacedWord[];
  /** The word whose box holds the point, or else one within `reach` of it. */
  at: (point: Point, reach?: number) => PlacedWord | undefined;
  /** Those whose boxes meet the box. */
  within: (box: Box) => PlacedWord[];
};

export const placeWords = (runs: TextRun[], sheet: Sheet): PlacedWords => {
  const all = runs.flatMap((run) =>
    run.words.map((word): PlacedWord => ({ ...sheet.boxOnSheet(word.box), word, run, marks: [] })),
  );
  const within = searchByBox(all, 2 * sheet.unit);
  const at = ([x, y]: Point, reach = 0) => {
    const spot = { left: x, right: x, top: y, bottom: y };
    const near = within(grow(spot, reach));
    const offset = ({ left, right, top, bottom }: Box) =>
      Math.max(left - x, x - right, top - y, y - bottom);
    return near.length > 1 ? best(near, (word) => -offset(word)) : near[0];
  };
  return { all, at, within };
};
