import { grow } from "@/documents/rect";
import { around, cluster, searchByBox } from "@/ink/boxes";
import {
  type Doubt,
  doubtAbout,
  isLetterLike,
  LETTER,
  LONE_LETTER,
  WIDEST_LETTER,
} from "@/ink/doubts/doubt";
import type { Entry, Ledger } from "@/ink/ledger";
import { type Box, heightOf, widthOf } from "@/ink/marks";
import { hasSlashedDigit } from "@/ink/proof/fractions";
import { isScrapOfRule } from "@/ink/rules";
import { isDash, partOf, sizeOf } from "@/ink/shapes";

/** In units: the gaps between words, and between letters. */
const SPACE = 0.7;
const TOUCHING = 0.3;
const FEW_SPECKS = 6;

/**
 * Chains the loose marks into lines, together with those of the `shaken`
 * words, and of any word that they touch, which must have lost a letter.
 */
export const strayDoubts = (ledger: Ledger, shaken: Entry[]): Doubt[] => {
  const { unit, loose } = ledger;
  const hasWords = ledger.lines().length > 0;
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
  const looseNear = searchByBox([...loose], 2 * unit);
  const specksNear = (box: Box) =>
    looseNear(box).filter((mark) => sizeOf(mark) < LETTER.least * unit);
  const dashesNear = (box: Box) =>
    looseNear(box).filter((mark) => isDash(mark, unit));
  const chains = cluster(middles, SPACE * unit, 0);
  // On a clean page even one letter is worth reporting.
  const isClean = hasWords && loose.size - strays.length < FEW_SPECKS;
  return chains.flatMap((chain) => {
    const letters = chain.map(({ mark }) => mark);
    const entries = [
      ...new Set(letters.flatMap((mark) => owners.get(mark) ?? [])),
    ];
    const marks = new Set([
      ...letters,
      ...specksNear(around(letters)),
      ...chain.flatMap((middle) =>
        dashesNear({
          ...middle,
          left: middle.left - TOUCHING * unit,
          right: middle.right + TOUCHING * unit,
        }),
      ),
      ...entries.flatMap((entry) => entry.marks),
    ]);
    const doubt = doubtAbout([...marks], entries, ledger);
    doubt.isShaken = entries.some((entry) => shaken.includes(entry));
    const stray = doubtAbout(
      [...marks].filter((mark) => loose.has(mark)),
      [],
      ledger,
    );
    const box = around(letters);
    // A fraction's slash is too slight to be chained as a letter.
    doubt.isFraction =
      letters.length <= 5 &&
      hasSlashedDigit([...marks, ...looseNear(box)], ledger);
    const height = heightOf(box) / unit;
    const isAmongSpecks =
      specksNear(grow(box, unit)).length > 3 + 2 * letters.length;
    const mayBeLetter =
      hasWords &&
      height >= LONE_LETTER.least &&
      height < LONE_LETTER.most &&
      widthOf(box) <
        WIDEST_LETTER *
          Math.max(letters.length, Math.min(2, doubt.glyphCount)) *
          heightOf(box);
    const isAlone = entries.length === 0;
    if (
      stray.isPrint
        ? isAlone || stray.glyphCount > 1
        : isAlone && isClean && mayBeLetter
    )
      doubt.uncovered = stray.box;
    return !isAlone || (!isAmongSpecks && (doubt.isPrint || mayBeLetter))
      ? [doubt]
      : [];
  });
};
