import { highest } from "@right-click/common/layout/lists";
import { around } from "@/ink/boxes";
import { markForChecking, type Ledger } from "@/ink/ledger";
import { heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";
import type { Proof } from "@/ink/proof/proof";
import { inkShare, isDash, isPlus, partOf } from "@/ink/shapes";
import { isDashRead } from "@/ink/signs/loneSigns";

const RAISED_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
/** In heights of the glyph beside it: how far a raised digit is off the line, and a comma hangs below it. */
const RAISE = 0.36;
const COMMA_TAIL = 0.1;
/** In heights of a digit. */
const WIDEST_DIGIT = 0.8;
const ATTACHED_DASH = { least: 0.18, most: 0.6 };

const isDigit = (letter = "") => /\d/.test(letter);

/** Whether the first digit is wider than any digit by a thin bar, which sticks out at half its height. */
const hasDashAttached = ([first]: Mark[], { mask }: Ledger) => {
  const excess = widthOf(first) / heightOf(first) - WIDEST_DIGIT;
  if (excess < ATTACHED_DASH.least || excess > ATTACHED_DASH.most) return false;
  const bar = { ...first, right: first.left + excess * heightOf(first) };
  const [above, across, below] = [
    [0, 0.4],
    [0.4, 0.82],
    [0.82, 1],
  ].map((depths) => inkShare(mask, partOf(bar, [0, 1], depths)));
  return above + below === 0 && across > 0.15 && across < 0.5;
};

/** Puts back a number's sign, which readers pass over as a speck. */
export const restoreSigns = (
  { entry, letters, glyphs }: Proof,
  ledger: Ledger,
) => {
  const signOf = (glyph: Mark, next?: Mark) => {
    if (!next || heightOf(next) < ledger.unit / 3) return;
    const depth = (middleOf(glyph) - next.top) / heightOf(next);
    if (depth < 0.3 || depth > 0.8) return;
    if (isDash(glyph, ledger.unit) && !isDashRead(glyph, ledger)) return "-";
    if (isPlus(glyph, ledger)) return "+";
  };
  const text = letters.join("");
  // Two digits that touch would look as wide. A per cent sign may be in pieces.
  const areApart = text.includes("%")
    ? glyphs.length >= letters.length
    : glyphs.length === letters.length;
  const isAttached =
    areApart && isDigit(text[0]) && hasDashAttached(glyphs, ledger);
  const first = isAttached
    ? "-"
    : /^\p{Sc}?\d/u.test(text) && signOf(glyphs[0], glyphs[1]);
  const last =
    /[\d%]$/.test(text) && signOf(glyphs[glyphs.length - 1], glyphs.at(-2));
  if (isAttached) markForChecking(entry.word);
  if (first) letters.unshift(first);
  if (last) letters.push(last);
  if (first || last)
    entry.word.box = ledger.quadOnPage(around([entry, ...glyphs]));
};

/** Letters may touch, so the digits at a word's end are matched with its last glyphs. */
export const raiseDigits = ({ letters, glyphs }: Proof, unit: number) => {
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
export const mendSeparators = ({ letters, glyphs }: Proof) =>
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
