import { isUnspaced } from "@right-click/common/page/scripts";
import { grow } from "@/documents/rect";
import { around, centreOf, cluster, holds, searchByBox } from "@/ink/boxes";
import type { Plane } from "@/ink/inkMask";
import type { Ledger } from "@/ink/ledger";
import { type Box, heightOf, type Mark, widthOf } from "@/ink/marks";
import {
  glyphsOf,
  inkShare,
  isRing,
  isSquarish,
  partOf,
  sizeOf,
  solidityOf,
} from "@/ink/shapes";

/** In units. */
const SIDE = { least: 0.48, most: 2.2 };
const CLEARANCE = 0.16;
const LABEL_REACH = 8;
/** Shares of a box's inside: more ink is a tick, and more still a square bullet. */
const TICK_INK = 0.06;
const BULLET_INK = 0.85;
/** How much of its outline a frame has, and a worn one on a page with whole ones of its size. */
const EDGE_COVER = { whole: 0.98, worn: 0.55 };
const CONFIDENCE = 0.95;

/** What readers make of a box that touches its label. */
const BOX_AT_END = /^[□■☐☑☒口区回]|[□■☐☑☒口区回]$/gu;

/** The first and last of a mark's rows, or columns, along which ink runs for `length`. */
const sidesOf = (
  isInk: (along: number, across: number) => number,
  [from, to, first, end]: number[],
  length: number,
) => {
  const sides: number[] = [];
  for (let across = first; across < end; across++)
    for (let along = from, run = 0; along < to; along++) {
      run = isInk(along, across) ? run + 1 : 0;
      if (run >= length) sides.push(across);
    }
  return [sides[0], sides[sides.length - 1] + 1];
};

/** The share of a box's outline that is inked. */
const edgeCoverOf = (
  { data, width }: Pick<Plane, "data" | "width">,
  { left, right, top, bottom }: Box,
) => {
  const depths = Math.max(right - left, bottom - top) > 20 ? [0, 1, 2] : [0, 1];
  const inked = (at: number, inwards: number) =>
    Number(depths.some((depth) => data[at + depth * inwards]));
  let count = 0;
  for (let x = left; x < right; x++)
    count +=
      inked(top * width + x, width) + inked((bottom - 1) * width + x, -width);
  for (let y = top; y < bottom; y++)
    count += inked(y * width + left, 1) + inked(y * width + right - 1, -1);
  return count / (2 * (right - left + bottom - top));
};

/** The square frame within a mark, out of which a tick may reach. */
export const frameOf = ({ data, width }: Plane, mark: Box): Box | undefined => {
  const isInk = (x: number, y: number) => data[y * width + x] & 1;
  const length = 0.55 * Math.min(widthOf(mark), heightOf(mark));
  const [top, bottom] = sidesOf(
    isInk,
    [mark.left, mark.right, mark.top, mark.bottom],
    length,
  );
  const [left, right] = sidesOf(
    (y, x) => isInk(x, y),
    [mark.top, mark.bottom, mark.left, mark.right],
    length,
  );
  const frame = { left, right, top, bottom };
  if (!(widthOf(frame) >= length && heightOf(frame) >= length)) return;
  // Letters are rounded or open somewhere, but a frame is inked all along, into its corners.
  return edgeCoverOf({ data, width }, frame) >= EDGE_COVER.whole
    ? frame
    : undefined;
};

type Found = { marks: Mark[]; box: Box };

const insideOf = (box: Box, { mask }: Ledger) =>
  inkShare(mask, partOf(box, [0.25, 0.75]));

const hasBoxSize = (box: Box, unit: number) =>
  Math.min(widthOf(box), heightOf(box)) >= SIDE.least * unit &&
  sizeOf(box) <= SIDE.most * unit;

/** A bold or blurred letter can fill its corners, and many an ideograph is framed. */
const isLetter = (mark: Mark, ledger: Ledger, isLatin: boolean) => {
  const entry = ledger.at(centreOf(mark), isLatin ? 0 : ledger.unit / 2);
  if (!entry || entry.word.text.search(isLatin ? BOX_AT_END : /[□☐☑☒]/) >= 0)
    return false;
  if (isUnspaced(entry.word.text)) return !isLatin;
  return (
    glyphsOf(entry.marks).length > 2 ||
    (entry.word.confidence > 0.7 &&
      /^[\p{L}\d]{2}|^[^XxDOo0\W]/u.test(entry.word.text))
  );
};

/** An empty ring could be an O, so it counts only beside a chosen one of its size. */
const radioButtons = (rings: Found[]) => {
  const isChosen = ({ marks, box }: Found) =>
    marks.some(
      (dot) =>
        dot !== box &&
        isSquarish(dot) &&
        solidityOf(dot) > 0.68 &&
        sizeOf(dot) > 0.25 * sizeOf(box),
    );
  const chosen = rings.filter(isChosen);
  return rings.filter(({ box }) =>
    chosen.some((other) => Math.abs(sizeOf(other.box) - sizeOf(box)) <= 2),
  );
};

/** A worn frame is in pieces. It counts if a reader saw a box there, or if the page has whole ones of its size. */
const wornBoxes = (ledger: Ledger, whole: Box[]): Found[] => {
  const { unit, mask, loose } = ledger;
  const scraps = ledger
    .lines()
    .flat()
    .flatMap(({ word: { text }, marks }) => {
      if (/^([^\p{L}\d]|[iILUDxX口囗区回凶]){1,2}$/u.test(text)) return marks;
      const box = /^[□☐]/.test(text) && around(marks);
      return box
        ? marks.filter((mark) => mark.right <= box.left + 1.2 * heightOf(box))
        : [];
    });
  return cluster([...loose, ...scraps], unit / 5).flatMap((marks) => {
    const box = around(marks);
    if (
      !hasBoxSize(box, unit) ||
      !isSquarish(box, 0.3) ||
      edgeCoverOf(mask, box) < EDGE_COVER.worn
    )
      return [];
    const isSeen = /^[□☐☑☒口囗区回凶]/.test(
      ledger.at(centreOf(box))?.word.text ?? "",
    );
    const hasTwins =
      whole.filter(
        (other) =>
          Math.abs(heightOf(other) - heightOf(box)) < 0.15 * heightOf(box),
      ).length > 1;
    return isSeen || hasTwins ? [{ marks, box }] : [];
  });
};

/** Turns check boxes and radio buttons into ☒ and ☐. */
export const readCheckBoxes = (
  ledger: Ledger,
  marks: Mark[],
  isLatin: boolean,
) => {
  const { mask, unit } = ledger;
  const near = searchByBox(marks, 2 * unit);
  const withContents = (mark: Mark, box: Box): Found => ({
    box,
    marks: near(mark).filter((part) => holds(mark, centreOf(part))),
  });
  const written: Box[] = [];
  const write = ({ marks: parts, box }: Found) => {
    if (written.some((other) => holds(other, centreOf(box)))) return;
    if (parts.length === 1 && insideOf(box, ledger) > BULLET_INK) return;
    if (ledger.within(grow(box, LABEL_REACH * unit)).length === 0) return;
    for (const entry of ledger.within(box)) {
      if (!entry.marks.some((own) => parts.includes(own))) continue;
      entry.marks = entry.marks.filter((own) => !parts.includes(own));
      entry.word.text = entry.word.text.replace(BOX_AT_END, "");
      if (!entry.word.text || entry.marks.length === 0) ledger.strike(entry);
    }
    for (const part of parts) ledger.loose.delete(part);
    written.push(box);
    ledger.add(insideOf(box, ledger) > TICK_INK ? "☒" : "☐", box, CONFIDENCE);
  };
  const standsClear = (mark: Mark) =>
    near({
      ...partOf(mark, [0, 1], [0.5, 0.5]),
      left: mark.left - CLEARANCE * unit,
      right: mark.right + CLEARANCE * unit,
    }).every(
      (other) => holds(mark, centreOf(other)) || heightOf(other) < unit / 3,
    );
  const candidates = marks.filter(
    (mark) =>
      hasBoxSize(mark, unit) &&
      !isLetter(mark, ledger, isLatin) &&
      standsClear(mark),
  );
  for (const mark of candidates) {
    const frame = frameOf(mask, mark);
    if (frame && isSquarish(frame) && hasBoxSize(frame, unit))
      write(withContents(mark, frame));
  }
  radioButtons(
    candidates
      .filter((mark) => isRing(mark, mask))
      .map((ring) => withContents(ring, ring)),
  ).forEach(write);
  if (isLatin) wornBoxes(ledger, written).forEach(write);
};
