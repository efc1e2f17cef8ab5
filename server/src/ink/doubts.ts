import { median, sum } from "@right-click/common/layout/lists";
import type { Quad, Word } from "@right-click/common/page/words";
import { areaOf, grow } from "@/documents/rect";
import { around, cluster, searchByBox } from "@/ink/boxes";
import type { Entry, Ledger } from "@/ink/ledger";
import { type Box, heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import { glyphsOf, partOf, sizeOf, solidityOf } from "@/ink/shapes";
import { isScrapOfRule } from "@/ink/rules";
import type { Ribbon } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** A place that is worth a second look. */
export type Doubt = {
  box: Quad;
  /** Turned text runs downwards, and may read either way. */
  line: Ribbon;
  isTurned?: boolean;
  /** What was read there at first. */
  words: Word[];
  glyphCount: number;
  /** Plainly print, so it is reported if it cannot be read. */
  isPrint: boolean;
  /** The picture that `line` lies on, if not the page. */
  strip?: Raster;
};

/** In units. */
const LETTER = { least: 0.3, most: 4 };
const LONE_LETTER = { least: 0.4, most: 1.15 };
const SPACE = 0.7;
const TOUCHING = 0.3;
/** In heights of a turned letter. */
const TURNED_GAP = 0.8;
/** A line's height over that of its ink. */
const ROOM = 1.5;
/** A word that is this sure, and this long, is not questioned. */
const SURE = { confidence: 0.9, length: 4 };

const isLetterLike = (mark: Mark, unit: number) =>
  heightOf(mark) >= LETTER.least * unit &&
  heightOf(mark) <= LETTER.most * unit &&
  heightOf(mark) < 12 * widthOf(mark) &&
  solidityOf(mark) > 0.15;

/** The line through a box, from left to right or, if it is turned, downwards. */
const lineThrough = (
  box: Box,
  height: number,
  isTurned: boolean,
  { toPage, pixel }: Ledger,
): Ribbon => {
  const { left, right, top, bottom } = grow(box, 0.22 * height);
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  return {
    spine: isTurned
      ? [toPage([x, top]), toPage([x, bottom])]
      : [toPage([left, y]), toPage([right, y])],
    height: height * pixel,
  };
};

/** A few letters, letters that have run together, or one that follows a word. */
const looksLikePrint = (
  box: Box,
  marks: Mark[],
  letters: Mark[],
  ledger: Ledger,
) => {
  const height = heightOf(box) / ledger.unit;
  const cover = sum(marks, ({ area }) => area) / areaOf(box);
  if (height < LONE_LETTER.least || cover < 0.15 || cover > 0.75) return false;
  if (letters.length >= 3)
    return median(letters.map(heightOf)) > 0.5 * heightOf(box);
  return (
    height < LONE_LETTER.most &&
    (widthOf(box) > 2.5 * heightOf(box) ||
      Boolean(ledger.beside(box, ledger.unit / 2)))
  );
};

/** Marks in a row, with the words that some of them were read as. */
export const doubtAbout = (
  marks: Mark[],
  entries: Entry[],
  ledger: Ledger,
): Doubt => {
  const { unit } = ledger;
  const box = around(marks);
  const glyphs = glyphsOf(marks);
  const letters = glyphs.filter((glyph) => isLetterLike(glyph, unit));
  // A letter or two say little of their line's height.
  const height = Math.max(
    ROOM * heightOf(box),
    letters.length < 4 ? 1.1 * unit : 0,
  );
  return {
    box: ledger.quadOnPage(grow(box, unit / 8)),
    line: lineThrough(box, height, false, ledger),
    words: entries.map(({ word }) => word),
    glyphCount: glyphs.length,
    isPrint: looksLikePrint(box, marks, letters, ledger),
  };
};

/** Letters on their sides are wider than tall, and nearer to those above than to any beside them. */
export const turnedDoubts = (ledger: Ledger): Doubt[] => {
  const { unit, loose } = ledger;
  const shaky = ledger
    .lines()
    .flat()
    .filter(
      ({ word }) =>
        word.confidence < SURE.confidence || word.text.length < SURE.length,
    );
  const owners = new Map(
    shaky.flatMap((entry) => entry.marks.map((mark) => [mark, entry])),
  );
  const marks = [...loose, ...owners.keys()].filter(
    (mark) =>
      widthOf(mark) >= LETTER.least * unit && sizeOf(mark) < LETTER.most * unit,
  );
  const near = searchByBox(marks, 2 * unit);
  const isUnflanked = (mark: Mark) =>
    near({
      left: mark.left - unit / 5,
      right: mark.right + unit / 5,
      top: middleOf(mark),
      bottom: middleOf(mark),
    }).length === 1;
  const reaches = marks.filter(isUnflanked).map((mark) => ({
    ...partOf(mark, [0.25, 0.75], [0, 1]),
    bottom: mark.bottom + TURNED_GAP * widthOf(mark),
    mark,
  }));
  return cluster(reaches, 0).flatMap((chain) => {
    const stack = chain.map(({ mark }) => mark);
    const box = around(stack);
    const aspect = median(stack.map((mark) => widthOf(mark) / heightOf(mark)));
    const inked = sum(stack, heightOf) / heightOf(box);
    const widest = Math.max(...stack.map(widthOf));
    const entries = [
      ...new Set(stack.flatMap((mark) => owners.get(mark) ?? [])),
    ];
    const isTurned =
      stack.length >= 2 &&
      aspect > 1.05 &&
      aspect < 3.5 &&
      inked > 0.5 &&
      heightOf(box) > 0.6 * unit &&
      widthOf(box) < 1.5 * widest;
    const isReadWhole =
      entries.length === 1 &&
      !entries[0].isLevel &&
      stack.every((mark) => owners.has(mark));
    const isInLine = entries.some(
      (entry) =>
        entry.isLevel && widthOf(around(entry.marks)) > 1.3 * widthOf(box),
    );
    if (!isTurned || isReadWhole || isInLine) return [];
    for (const mark of stack) loose.delete(mark);
    const whole = around([
      box,
      ...entries
        .filter(({ isLevel }) => !isLevel)
        .flatMap((entry) => entry.marks),
    ]);
    return {
      box: ledger.quadOnPage(grow(whole, unit / 8)),
      line: lineThrough(whole, ROOM * widthOf(box), true, ledger),
      isTurned,
      words: entries.map(({ word }) => word),
      glyphCount: stack.length,
      isPrint: stack.length >= 4,
    };
  });
};

/**
 * Chains the loose marks into lines, together with those of the `shaken`
 * words, and of any word that they touch, which must have lost a letter.
 */
export const strayDoubts = (ledger: Ledger, shaken: Entry[]): Doubt[] => {
  const { unit, loose } = ledger;
  const strays = [...loose].filter(
    (mark) => isLetterLike(mark, unit) && !isScrapOfRule(mark, ledger.mask),
  );
  const touched = strays.flatMap((mark) =>
    ledger
      .within({
        ...partOf(mark, [0, 1], [0.5, 0.5]),
        left: mark.left - TOUCHING * unit,
        right: mark.right + TOUCHING * unit,
      })
      .filter(
        (entry) => entry.isLevel && heightOf(mark) < 1.1 * heightOf(entry),
      ),
  );
  const owners = new Map(
    [...shaken, ...touched].flatMap((entry) =>
      entry.marks.map((mark) => [mark, entry]),
    ),
  );
  // Only the middles of letters are chained, or one line's tails would catch the next.
  const middles = [
    ...strays,
    ...[...owners.keys()].filter((mark) => isLetterLike(mark, unit)),
  ].map((mark) => ({
    ...mark,
    top: mark.top + heightOf(mark) / 4,
    bottom: mark.bottom - heightOf(mark) / 4,
    mark,
  }));
  const specksNear = searchByBox(
    [...loose].filter((mark) => sizeOf(mark) < LETTER.least * unit),
    2 * unit,
  );
  return cluster(middles, SPACE * unit, 0).flatMap((chain) => {
    const letters = chain.map(({ mark }) => mark);
    const entries = [
      ...new Set(letters.flatMap((mark) => owners.get(mark) ?? [])),
    ];
    const marks = new Set([
      ...letters,
      ...specksNear(around(letters)),
      ...entries.flatMap((entry) => entry.marks),
    ]);
    const doubt = doubtAbout([...marks], entries, ledger);
    const box = around(letters);
    const height = heightOf(box) / unit;
    const isAmongSpecks =
      specksNear(grow(box, unit)).length > 3 + 2 * letters.length;
    const mayBeLetter =
      height >= LONE_LETTER.least &&
      height < LONE_LETTER.most &&
      widthOf(box) < 1.3 * letters.length * heightOf(box);
    return entries.length > 0 ||
      (!isAmongSpecks && (doubt.isPrint || mayBeLetter))
      ? [doubt]
      : [];
  });
};
