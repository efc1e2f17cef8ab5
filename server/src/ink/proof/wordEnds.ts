import { median } from "@right-click/common/layout/lists";
import { markForChecking } from "@/ink/ledger";
import { heightOf, type Mark } from "@/ink/marks";
import type { Proof } from "@/ink/proof/proof";
import { isDot } from "@/ink/shapes";

/** These have the shape of their capitals. */
const SMALL_CAPITAL = /[cosuvwxzвгжзиклмнопстхчшэюя]/u;
/** These neither rise nor hang. */
const SHORT_LETTER = /[acemnorsuvwxzавгежзиклмнопстхчшыьэюя]/u;
/** In heights of a short letter. */
const CAPITAL = { least: 1.2, most: 1.7 };
const TAIL = { least: 0.3, most: 0.65 };
/** In units. */
const SMALLEST_STOP = 0.1;

const CEDILLA = "\u0327";
const COMMA_BELOW = "\u0326";

/** The band that the next two short letters fill. A line may bend further on. */
const bandOf = ({ letters, glyphs }: Proof) => {
  const short = glyphs
    .filter((_, i) => i && SHORT_LETTER.test(letters[i] ?? ""))
    .slice(0, 2);
  return {
    baseline: median(short.map(({ bottom }) => bottom)),
    height: short.length > 1 ? median(short.map(heightOf)) : NaN,
  };
};

/** Readers miss that a first letter is a capital, or has a mark beneath it. */
export const mendInitial = (proof: Proof) => {
  const { entry, letters, glyphs } = proof;
  const [first] = glyphs;
  const { baseline, height } = bandOf(proof);
  const rise = (baseline - first.top) / height;
  const tail = (first.bottom - baseline) / height;
  const isWhole = entry.marks.includes(first);
  const isTall = (mark: Mark) =>
    mark.right <= first.right && heightOf(mark) > CAPITAL.least * height;
  if (letters[0] === "i" && !isWhole && entry.marks.some(isTall))
    letters[0] = "İ";
  if (!(rise > CAPITAL.least && rise < CAPITAL.most)) return;
  if (isWhole && isTall(first) && SMALL_CAPITAL.test(letters[0]))
    letters[0] = letters[0].toUpperCase();
  if (!/[CST]/.test(letters[0]) || tail < TAIL.least || tail > TAIL.most)
    return;
  const hasComma = letters[0] === "T" || (letters[0] === "S" && !isWhole);
  letters[0] = (letters[0] + (hasComma ? COMMA_BELOW : CEDILLA)).normalize();
  markForChecking(entry.word);
};

/** A dot on the line, after a glyph for each letter, is a full stop that was passed over. */
export const restoreFullStop = ({ letters, glyphs }: Proof, unit: number) => {
  if (glyphs.length !== letters.length + 1) return;
  const [last, dot] = glyphs.slice(-2);
  if (
    /\p{L}[^\P{L}gjpqy]$/u.test(letters.join("")) &&
    isDot(dot, unit) &&
    dot.left >= last.right &&
    heightOf(dot) > SMALLEST_STOP * unit &&
    Math.abs(dot.bottom - last.bottom) <= 1
  )
    letters.push(".");
};
