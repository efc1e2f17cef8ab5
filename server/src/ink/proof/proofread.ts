import { shareOf } from "@right-click/common/layout/lists";
import { isUnspaced } from "@right-click/common/page/scripts";
import { type Doubt, doubtAbout } from "@/ink/doubts/doubt";
import { markForChecking, type Ledger } from "@/ink/ledger";
import { heightOf } from "@/ink/marks";
import {
  hasSlashedDigit,
  mendFraction,
  mendQuarter,
} from "@/ink/proof/fractions";
import {
  mendCode,
  mendCurrency,
  mendRomanNumeral,
} from "@/ink/proof/lookalikes";
import { mendSeparators, raiseDigits, restoreSigns } from "@/ink/proof/numbers";
import type { Proof } from "@/ink/proof/proof";
import { mendInitial, restoreFullStop } from "@/ink/proof/wordEnds";
import { glyphsOf } from "@/ink/shapes";

/** Print is sharp if this share of its words have one glyph for each letter. */
const SHARP_SHARE = 0.5;
/** Its letters are unbroken if this share have no more than that. */
const UNBROKEN_SHARE = 0.85;

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/** Whether a number, a numeral or a lone letter shows more glyphs than were read. */
const hasLostGlyph = (
  { entry: { word }, letters, glyphs }: Proof,
  unit: number,
) => {
  if (
    isUnspaced(letters[0]) ||
    /\p{L}{2}/u.test(word.text.replace(/[IlVXivx]/g, ""))
  )
    return false;
  // These are made of parts that stand side by side.
  const parts = letters.length + 2 * count(word.text, /["“”„«»%‰…½¼¾]/g);
  const tall = glyphs.filter((glyph) => heightOf(glyph) > unit / 3);
  return (
    glyphs.length > parts && tall.length > parts - count(word.text, /[-–.,'’]/g)
  );
};

/**
 * Holds each word against its glyphs, and mends what their shapes settle.
 * Gives back the words that have lost one.
 */
export const proofread = (ledger: Ledger): Doubt[] => {
  const { unit } = ledger;
  const proofs = ledger
    .lines()
    .flat()
    .filter(({ isLevel, marks }) => isLevel && marks.length > 0)
    .map((entry): Proof => ({
      entry,
      letters: [...entry.word.text],
      glyphs: glyphsOf(entry.marks),
    }));
  const isSharp =
    shareOf(proofs, ({ letters, glyphs }) => glyphs.length === letters.length) >
    SHARP_SHARE;
  const isUnbroken =
    shareOf(proofs, ({ letters, glyphs }) => glyphs.length <= letters.length) >
    UNBROKEN_SHARE;
  return proofs.flatMap((proof) => {
    const { entry, letters, glyphs } = proof;
    const { word } = entry;
    if (isSharp || isUnbroken) mendCurrency(proof, ledger);
    restoreSigns(proof, ledger);
    mendRomanNumeral(proof, ledger);
    mendQuarter(proof, ledger);
    if (isSharp || isUnbroken) mendFraction(proof, ledger);
    if (letters.length === glyphs.length) {
      mendSeparators(proof);
      mendCode(proof);
      if (isSharp) mendInitial(proof);
    }
    if (isSharp && isUnbroken) restoreFullStop(proof, unit);
    if (isSharp) raiseDigits(proof, unit);
    word.text = letters.join("");
    if (!isUnbroken || !hasLostGlyph(proof, unit)) return [];
    if (isSharp && /\d/.test(word.text)) markForChecking(word);
    return [
      {
        ...doubtAbout(entry.marks, [entry], ledger),
        isFraction: hasSlashedDigit(entry.marks, ledger),
      },
    ];
  });
};
