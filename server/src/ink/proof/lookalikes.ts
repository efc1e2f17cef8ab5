import { highest, median } from "@right-click/common/layout/lists";
import range from "lodash/range.js";
import { around } from "@/ink/boxes";
import { markForChecking, type Ledger } from "@/ink/ledger";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import type { Proof } from "@/ink/proof/proof";
import { inkShare, partOf, stemsIn } from "@/ink/shapes";

/** A capital O is this much wider than the digits of its font. */
const WIDE_O = 1.25;
/** A reader that is surer than this of an amount has seen a sign that it knows. */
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

/** Readers give ½ for a quarter, or ½4. Its 4 stands on a stem, where a 2 has a foot. */
export const mendQuarter = ({ letters, glyphs }: Proof, { mask }: Ledger) => {
  const at = letters.indexOf("½");
  if (at < 0 || !/^(\/?4)?$/.test(letters.slice(at + 1).join(""))) return;
  const fraction = around(glyphs.slice(Math.min(at, glyphs.length - 1)));
  const lower = {
    ...fraction,
    left: fraction.right - 0.4 * heightOf(fraction),
  };
  const widestAt = (depths: number[]) =>
    highest(range(depths[0], depths[1], 0.03), (depth) =>
      inkShare(mask, partOf(lower, [0, 1], [depth, depth])),
    );
  if (letters[at + 1] || widestAt([0.74, 0.88]) > widestAt([0.89, 0.98]) + 0.15)
    letters.splice(at, 3, "¼");
};

/** No reader knows ₺. Before an amount, it is a tall stem with bars, a hook to the right, and nothing above that. */
export const mendLira = (
  { entry: { word }, letters, glyphs }: Proof,
  { mask }: Ledger,
) => {
  const [, misread, amount] =
    /^([t€£]?)(\d[\d.,]*)$/.exec(letters.join("")) ?? [];
  if (word.confidence > UNSURE && misread !== "t") return;
  if (!amount || glyphs.length !== amount.length + 1) return;
  const [sign, digit] = glyphs;
  const inkAt = (across: number[], down: number[]) =>
    inkShare(mask, partOf(sign, across, down));
  const isLira =
    heightOf(sign) > 0.92 * heightOf(digit) &&
    stemsIn(partOf(sign, [0.1, 0.5], [0, 1]), mask) === 1 &&
    inkAt([0.65, 1], [0, 0.1]) + inkAt([0, 0.1], [0.85, 1]) === 0 &&
    Math.min(inkAt([0.75, 1], [0.58, 0.8]), inkAt([0, 0.15], [0.3, 0.65])) >
      0.15;
  if (!isLira) return;
  letters.splice(0, misread.length, "₺");
  markForChecking(word);
};
