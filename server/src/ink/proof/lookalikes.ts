import { highest, lastOf, median } from "@right-click/common/layout/lists";
import { around } from "@/ink/boxes";
import { markForChecking, type Ledger } from "@/ink/ledger";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import type { Proof } from "@/ink/proof/proof";
import { stemsIn } from "@/ink/shapes";
import { currencyOf } from "@/ink/signs/currencies";

/** A capital O is this much wider than the digits of its font. */
const WIDE_O = 1.25;
/** A reader that is surer than this of an amount has seen a true $, which has a stem and a hook too. */
const UNSURE = 0.7;

/** In a code no word list tells O from 0, or I from 1, but their widths do. */
export const mendCode = ({ letters, glyphs }: Proof) => {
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
export const mendRomanNumeral = (
  { entry, letters, glyphs }: Proof,
  { mask, unit, at }: Ledger,
) => {
  const [, before, tens, ones, after] =
    /^(\(?)([VX]*|[vx]*)([Il1]*[Il][Il1]*|i+)([.,;:)]*)$/u.exec(
      letters.join(""),
    ) ?? [];
  if (!ones) return;
  const previous =
    at([entry.left - unit / 2, middleOf(entry)], unit / 4)?.word.text ?? "";
  const isLitres = /(\d|\/)l$/.test(previous + ones);
  // "Il" and "Ill" are words, but seldom after a name such as "Part".
  const mayBeWord = /^Ill?$/.test(tens + ones);
  if (isLitres || (mayBeWord && !/^\p{Lu}\p{L}+$/u.test(previous))) return;
  const strokes = glyphs.slice(
    before.length + tens.length,
    glyphs.length - after.length,
  );
  if (strokes.length === 0) return;
  const box = around(strokes);
  const count = stemsIn(box, mask);
  if (
    count < ones.length ||
    count > 3 ||
    widthOf(box) > 0.8 * count * heightOf(box)
  )
    return;
  if (mayBeWord) markForChecking(entry.word);
  const stroke = /[ivx]/.test(tens + ones) ? "i" : "I";
  letters.splice(
    0,
    Infinity,
    ...(before + tens + stroke.repeat(count) + after),
  );
};

/** Beside an amount, readers pass over ₺ and ₹, or take them for a digit or a sign that they know. */
export const mendCurrency = (
  { entry: { word }, letters, glyphs }: Proof,
  ledger: Ledger,
) => {
  if (
    !/^([^\d(]?\d[\d.,]*[bt€£]?|[¥£X%])$/u.test(word.text) ||
    /[₺₹]/.test(word.text)
  )
    return;
  if (word.confidence > UNSURE && word.text.includes("$")) return;
  const [first, last] = [glyphs[0], lastOf(glyphs)].map((glyph) =>
    heightOf(glyph) > 0.9 * highest(glyphs, heightOf)
      ? currencyOf(glyph, ledger)
      : undefined,
  );
  const sign = first ?? last;
  if (!sign) return;
  // A table's rule can stand after a bare number.
  if (!first && !/[bt€£]$|[.,]\d\d$/.test(word.text)) return;
  const letter = first ? letters[0] : lastOf(letters);
  const hasSpareGlyph = glyphs.length > letters.length;
  const isMisread =
    /[^\d.,]/.test(letter) ||
    (first === "₹" && /[237]/.test(letter) && !hasSpareGlyph);
  // Digits that touch hide a lost sign from the count, but a 6 can have a lira's shape.
  const mayBeHidden = first && letter !== "6" && word.confidence < UNSURE;
  if (!isMisread && !hasSpareGlyph && !mayBeHidden) return;
  const replaced = Number(isMisread);
  letters.splice(first ? 0 : letters.length - replaced, replaced, sign);
  markForChecking(word);
};
