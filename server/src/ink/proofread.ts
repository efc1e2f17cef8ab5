import { highest, median, shareOf } from "@right-click/common/layout/lists";
import { isUnspaced } from "@right-click/common/page/scripts";
import { around } from "@/ink/boxes";
import { type Doubt, doubtAbout } from "@/ink/doubts";
import type { Entry, Ledger } from "@/ink/ledger";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import {
  glyphsOf,
  inkShare,
  isDash,
  isPlus,
  partOf,
  sizeOf,
} from "@/ink/shapes";

/** A word's characters and its glyphs, from left to right. */
type Proof = { letters: string[]; glyphs: Mark[] };

const RAISED_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
/** In heights of the glyph beside it: how far a raised digit is off the line, and a comma hangs below it. */
const RAISE = 0.36;
const COMMA_TAIL = 0.1;
/** A capital O is this much wider than the digits of its font. */
const WIDE_O = 1.25;
/** Shares of a page's words: with a glyph for each letter, or blur has eaten their shapes; with no more, or letters are broken. */
const SHARP_SHARE = 0.5;
const UNBROKEN_SHARE = 0.85;

const ROMAN = /^X{0,3}(IX|IV|V?I{0,3})$/i;

const isDigit = (letter?: string) =>
  letter !== undefined && letter >= "0" && letter <= "9";

/** Whether the first digit is wider than the next by a thin bar, which sticks out at half its height. */
const hasDashAttached = ([first, ...rest]: Mark[], { mask, unit }: Ledger) => {
  const next = rest.find((glyph) => heightOf(glyph) > 0.8 * heightOf(first));
  const excess = next
    ? widthOf(first) - Math.max(widthOf(next), 0.62 * heightOf(first))
    : 0;
  if (excess < 0.14 * unit || excess > 0.5 * unit) return false;
  const bar = { ...first, right: first.left + excess - 0.5 };
  const inkAt = (depths: number[]) =>
    inkShare(mask, partOf(bar, [0, 1], depths));
  return (
    inkAt([0, 0.4]) + inkAt([0.82, 1]) === 0 &&
    inkAt([0.4, 0.82]) > 0.15 &&
    inkAt([0.4, 0.82]) < 0.6
  );
};

/** Puts back a number's sign, which readers pass over as a speck. */
const restoreSigns = ({ letters, glyphs }: Proof, ledger: Ledger) => {
  const signOf = (glyph: Mark, next?: Mark) => {
    const depth = next ? (middleOf(glyph) - next.top) / heightOf(next) : 0;
    if (depth < 0.3 || depth > 0.8) return;
    if (isDash(glyph, ledger.unit)) return "-";
    if (isPlus(glyph, ledger)) return "+";
  };
  const text = letters.join("");
  const first =
    /^\p{Sc}?\d/u.test(text) &&
    (signOf(glyphs[0], glyphs[1]) ??
      (glyphs.length >= letters.length &&
        hasDashAttached(glyphs, ledger) &&
        "-"));
  const last =
    /[\d%]$/.test(text) && signOf(glyphs[glyphs.length - 1], glyphs.at(-2));
  if (first) letters.unshift(first);
  if (last) letters.push(last);
  return Boolean(first || last);
};

/** Letters may touch, so the digits at a word's end are matched with its last glyphs. */
const raiseDigits = ({ letters, glyphs }: Proof, unit: number) => {
  const end = letters.findLastIndex(isDigit) + 1;
  const offset = glyphs.length - letters.length;
  const isWord = letters.filter((letter) => /\p{L}/u.test(letter)).length > 2;
  if (letters.length - end > 1 || (offset !== 0 && !isWord)) return;
  for (
    let start = end - 1;
    start > 0 && isDigit(letters[start]) && end - start <= 3;
    start--
  ) {
    const before = /[.,]/.test(letters[start - 1]) ? start - 2 : start - 1;
    const base = glyphs[before + offset];
    if (
      !base ||
      heightOf(base) < unit / 3 ||
      !/[\p{L}\d)]/u.test(letters[before] ?? "")
    )
      return;
    const tallest = highest(glyphs.slice(0, start + offset), heightOf);
    const isRaised = (glyph: Mark) =>
      base.bottom - glyph.bottom > RAISE * heightOf(base) &&
      glyph.top < base.top &&
      heightOf(glyph) > 0.45 * heightOf(base) &&
      heightOf(glyph) < Math.max(0.85 * tallest, 0.45 * unit) &&
      widthOf(glyph) < heightOf(glyph);
    if (!glyphs.slice(start + offset, end + offset).every(isRaised)) continue;
    for (let i = start; i < end; i++)
      letters[i] = RAISED_DIGITS[Number(letters[i])];
    return;
  }
};

/** A comma hangs below the digits on either side of it, and a point does not. */
const mendSeparators = ({ letters, glyphs }: Proof) =>
  letters.forEach((letter, i) => {
    if (
      letter !== "." ||
      (i === 1 && letters[0] === "0") ||
      !isDigit(letters[i - 1]) ||
      !isDigit(letters[i + 1])
    )
      return;
    const [before, mark, after] = glyphs.slice(i - 1, i + 2);
    const tail = mark.bottom - Math.max(before.bottom, after.bottom);
    if (
      tail > COMMA_TAIL * heightOf(after) &&
      heightOf(mark) > 1.3 * widthOf(mark) &&
      heightOf(mark) < heightOf(after) / 2
    )
      letters[i] = ",";
  });

/** In a code no word list tells O from 0, or I from 1, but their widths do. */
const mendCode = ({ letters, glyphs }: Proof) => {
  const digitWidth = median(
    glyphs.filter((_, i) => /[02-9]/.test(letters[i])).map(widthOf),
  );
  if (!digitWidth || !letters.some((letter) => /[A-Z]/.test(letter))) return;
  glyphs.forEach((glyph, i) => {
    if (
      letters[i] === "0" &&
      widthOf(glyph) > WIDE_O * digitWidth &&
      widthOf(glyph) > 0.8 * heightOf(glyph) &&
      widthOf(glyph) < 1.1 * heightOf(glyph)
    )
      letters[i] = "O";
    const isBar = (other: Mark) => widthOf(other) < 0.22 * heightOf(other);
    const hasFlaggedOne = glyphs.some(
      (other, j) => letters[j] === "1" && widthOf(other) > 1.6 * widthOf(glyph),
    );
    if (letters[i] === "1" && isBar(glyph) && hasFlaggedOne) letters[i] = "I";
  });
};

/** Readers lose count of like strokes, and take them for l or 1. */
const mendRomanNumeral = (
  proof: Proof,
  entry: Entry,
  { mask, unit, at }: Ledger,
) => {
  const [, before, numeral, after] =
    /^(\(?)([IlVXⅠ-Ⅲ]+|[ivx]+|[Il1]*[Il][Il1]*)([.,;:)]*)$/u.exec(
      proof.letters.join(""),
    ) ?? [];
  if (!numeral) return;
  const glyphs = proof.glyphs.slice(
    before.length,
    proof.glyphs.length - after.length,
  );
  const wide = [...numeral.replace(/[^VX]/gi, "")];
  const isStroke = (glyph: Mark) =>
    widthOf(glyph) < 0.5 * heightOf(glyph) &&
    heightOf(glyph) > 0.4 * heightOf(entry) &&
    inkShare(mask, partOf(glyph, [0.45, 0.55], [0.4, 0.9])) > 0.8;
  const stroke = /[ivx]/.test(numeral) ? "i" : "I";
  const text = glyphs
    .map((glyph) => (isStroke(glyph) ? stroke : (wide.shift() ?? "?")))
    .join("");
  const isLitres =
    numeral === "l" &&
    /[\d/]$/.test(
      at([entry.left - unit / 2, middleOf(entry)], unit / 4)?.word.text ?? "",
    );
  if (
    !isLitres &&
    wide.length === 0 &&
    text.length >= numeral.length &&
    ROMAN.test(text)
  )
    proof.letters.splice(0, Infinity, ...before, ...text, ...after);
};

const proofOf = ({ word, marks }: Entry, unit: number): Proof => ({
  letters: [...word.text],
  glyphs: glyphsOf(marks.filter((mark) => sizeOf(mark) > unit / 14)),
});

/**
 * Holds each word against its glyphs, and mends what their shapes settle.
 * Gives back the short words and numbers that have a glyph too many.
 */
export const proofread = (ledger: Ledger): Doubt[] => {
  const { unit } = ledger;
  const proofs = ledger
    .lines()
    .flat()
    .filter(({ isLevel, marks }) => isLevel && marks.length > 0)
    .map((entry) => ({ entry, ...proofOf(entry, unit) }))
    .filter(({ glyphs }) => glyphs.length > 0);
  const isSharp =
    shareOf(proofs, ({ letters, glyphs }) => glyphs.length === letters.length) >
    SHARP_SHARE;
  const isUnbroken =
    shareOf(proofs, ({ letters, glyphs }) => glyphs.length <= letters.length) >
    UNBROKEN_SHARE;
  return proofs.flatMap((proof) => {
    const { entry, letters, glyphs } = proof;
    if (restoreSigns(proof, ledger))
      entry.word.box = ledger.quadOnPage({ ...around([entry, ...glyphs]) });
    mendRomanNumeral(proof, entry, ledger);
    if (letters.length === glyphs.length) {
      mendSeparators(proof);
      mendCode(proof);
    }
    if (isSharp) raiseDigits(proof, unit);
    entry.word.text = letters.join("");
    // These are made of parts that stand side by side.
    const parts =
      letters.length +
      (entry.word.text.match(/["“”„«»%‰…½¼¾]/g)?.length ?? 0) * 2;
    const solid = glyphs.filter((glyph) => heightOf(glyph) > unit / 3).length;
    const solidLetters =
      parts - (entry.word.text.match(/[-–.,'’]/g)?.length ?? 0);
    const isOpenToLoss =
      !isUnspaced(letters[0]) &&
      !/\p{L}{2}/u.test(entry.word.text.replace(/[IlVXivx]/g, ""));
    return isUnbroken &&
      isOpenToLoss &&
      glyphs.length > parts &&
      solid > solidLetters
      ? [doubtAbout(entry.marks, [entry], ledger)]
      : [];
  });
};
