import { around, cluster } from "@/ink/boxes";
import type { Ledger } from "@/ink/ledger";
import { type Box, heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import {
  inkShare,
  partOf,
  isClosingBrace,
  isDash,
  isPlus,
  isRing,
  isSquarish,
  sizeOf,
  solidityOf,
} from "@/ink/shapes";
import { currencyOf } from "@/ink/signs/currencies";

/** In units. */
const BULLET = { least: 0.2, most: 0.7, reach: 3 };
const CLEARANCE = 0.45;
const TOUCHING = 0.22;
const EN_DASH = 0.4;
const EM_DASH = 0.75;
/** Of a line's height: where the middle of a sign lies. A speck seldom does. */
const MID_LINE = { top: 0.22, bottom: 0.78 };
/** The slope that a line may still have on the sheet. */
const DRIFT = 0.015;
/** A page with more stray blots than this could have one that looks like a sign. */
const SPECKLED = 12;
const CONFIDENCE = 0.9;

const isMidLine = (sign: Box, word: Box) => {
  const depth = (middleOf(sign) - word.top) / heightOf(word);
  const drift =
    (DRIFT * Math.max(0, word.left - sign.right, sign.left - word.right)) /
    heightOf(word);
  return depth > MID_LINE.top - drift && depth < MID_LINE.bottom + drift;
};

const dashFor = (width: number) =>
  width > EM_DASH ? "—" : width > EN_DASH ? "–" : "-";

const bulletOf = (mark: Mark, ledger: Ledger) => {
  const { unit, mask } = ledger;
  const size = sizeOf(mark) / unit;
  const next = ledger.beside(mark, BULLET.reach * unit);
  if (
    size < BULLET.least ||
    size > BULLET.most ||
    !isSquarish(mark) ||
    !next ||
    next.right < mark.right
  )
    return;
  if (size < 0.45 && isRing(mark, mask)) return "◦";
  if (
    solidityOf(mark) > 0.7 &&
    inkShare(mask, partOf(mark, [0.25, 0.75])) === 1
  )
    return "•";
};

/** The dash, plus signs, currency sign or bullet that the marks are, if they are nothing else. */
export const signOf = (marks: Mark[], ledger: Ledger) => {
  if (marks.every((mark) => isPlus(mark, ledger)))
    return "+".repeat(marks.length);
  if (marks.length > 1) return;
  const [mark] = marks;
  const currency = currencyOf(mark, ledger);
  if (currency && /\d/.test(ledger.beside(mark, ledger.unit)?.word.text ?? ""))
    return currency;
  return isDash(mark, ledger.unit)
    ? dashFor(widthOf(mark) / ledger.unit)
    : bulletOf(mark, ledger);
};

/** A word's box may miss the dash that the word holds. */
export const isDashRead = (dash: Box, { within, unit }: Ledger) =>
  within({
    ...dash,
    left: dash.left - CLEARANCE * unit,
    right: dash.right + CLEARANCE * unit,
  }).some(
    ({ word, marks, left }) =>
      (left > dash.left ? /^[-–—−]/ : /[-–—−]$/).test(word.text) &&
      marks.filter((mark) => isDash(mark, unit)).length <
        word.text.replace(/[^-–—−]/g, "").length,
  );

/** Signs come in rows and columns of their like, and specks do not. */
const areTwins = (a: Box, b: Box, unit: number) =>
  a !== b &&
  Math.abs(widthOf(a) - widthOf(b)) <= 1 &&
  Math.min(Math.abs(a.left - b.left), Math.abs(a.top - b.top)) < unit / 3;

/** Reads the signs that are too slight for a detector of text, by their shapes. */
export const readLoneSigns = (ledger: Ledger, isLatin: boolean) => {
  const { unit, loose } = ledger;
  // Readers lose count of plus signs, and part them at random.
  for (const entry of ledger.lines().flat())
    if (
      /^\++$/.test(entry.word.text) &&
      entry.marks.length > 0 &&
      entry.marks.every((mark) => isPlus(mark, ledger))
    )
      ledger.strike(entry);
  const groups = cluster([...loose], CLEARANCE * unit, unit / 4);
  // Unlike the other signs, this one has a line to itself.
  for (const [mark, ...others] of groups)
    if (
      isLatin &&
      others.length === 0 &&
      heightOf(mark) < 1.5 * unit &&
      isClosingBrace(mark, ledger)
    ) {
      loose.delete(mark);
      ledger.add("}", mark, CONFIDENCE);
    }
  const signs = groups.flatMap((marks) => {
    const box = around(marks);
    const text = signOf(marks, ledger);
    const word = text && ledger.beside(box);
    return word && isMidLine(box, word) && !isDashRead(box, ledger)
      ? [{ text, marks, box, word }]
      : [];
  });
  const isSpeckled = groups.length - signs.length > SPECKLED;
  for (const { text, marks, box, word } of signs) {
    const ink = around(word.marks);
    const gap = Math.max(ink.left - box.right, box.left - ink.right) / unit;
    const isBorneOut =
      signs.some((other) => areTwins(box, other.box, unit)) ||
      /[+₺₹]/.test(text) ||
      (gap < 1 && widthOf(box) > 2.5 * heightOf(box));
    if (isSpeckled && !isBorneOut) continue;
    for (const mark of marks) loose.delete(mark);
    // The sign of a number is a part of it, and is proofread with it.
    if (
      gap < TOUCHING &&
      /^[-–+₺₹]$/.test(text) &&
      (box.left < ink.left ? /^\p{Sc}?\d/u : /[\d%]$/).test(word.word.text)
    )
      word.marks.push(...marks);
    else ledger.add(text, box, CONFIDENCE);
  }
};
