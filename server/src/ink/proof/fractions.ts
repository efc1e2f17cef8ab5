import { highest } from "@right-click/common/layout/lists";
import range from "lodash/range.js";
import { around } from "@/ink/boxes";
import type { Plane } from "@/ink/inkMask";
import { type Ledger, markForChecking } from "@/ink/ledger";
import { heightOf, type Mark, widthOf } from "@/ink/marks";
import type { Proof } from "@/ink/proof/proof";
import { inkShare, partOf, solidityOf } from "@/ink/shapes";

/** By their two digits. */
const FRACTIONS = new Map(
  [..."½¼¾⅓⅔⅛⅜⅝⅞"].map((sign) => [
    sign.normalize("NFKC").replace("⁄", ""),
    sign,
  ]),
);

/** Measured from its top, since the upper digit may touch it. */
const isSlash = (stroke: Mark, mask: Plane) => {
  const box = { ...stroke, left: stroke.right - 0.67 * heightOf(stroke) };
  return [0.15, 0.5, 0.85].every((depth) =>
    inkShare(mask, partOf(box, [0.85 - depth, 1.15 - depth], [depth, depth])),
  );
};

/** A small digit that lies over or under a tall, slanting stroke. */
export const hasSlashedDigit = (marks: Mark[], { mask }: Ledger) =>
  marks.some(
    (stroke) =>
      solidityOf(stroke) < 0.35 &&
      isSlash(stroke, mask) &&
      marks.some(
        (digit) =>
          heightOf(digit) > 0.45 * heightOf(stroke) &&
          heightOf(digit) < 0.75 * heightOf(stroke) &&
          digit.left <= stroke.right &&
          digit.right > stroke.left &&
          widthOf(around([digit, stroke])) > 0.7 * heightOf(stroke),
      ),
  );

/** The same number, with its last two digits as the fraction that they may be. */
export const asFraction = (text: string) => {
  const [, before, above, below, after] =
    /^(\(?\d{0,2})(\d)\/?(\d)([^\d%/]?)$/u.exec(text) ?? [];
  const sign = FRACTIONS.get(above + below);
  return sign && before + sign + after;
};

/** Readers spell a fraction by its digits, so that 1¼ becomes 114 or 11/4, or add them to it. */
export const mendFraction = ({ entry, letters }: Proof, ledger: Ledger) => {
  const echo = /(?<=½)\/?2$|(?<=[¼¾])\/?4$|(?<=[½¼¾])\/$/.exec(
    letters.join(""),
  );
  if (echo) letters.splice(-echo[0].length);
  const text = asFraction(letters.join(""));
  if (!text || !hasSlashedDigit(entry.marks, ledger)) return;
  letters.splice(0, Infinity, ...text);
  markForChecking(entry.word);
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
