import { highest } from "@right-click/common/layout/lists";
import range from "lodash/range.js";
import type { Plane } from "@/ink/inkMask";

type Piece = { text: string; from: number; to: number; confidence: number };

/** In heights of the line: the least blank that a space leaves, and how far to look from where a word starts, which may be a digit late. */
const SPACE = 0.25;
const REACH = { back: 0.9, ahead: 0.55 };
/** In heights of the line, from the foot of the digits: a point starts below the first, and a comma ends below the second. */
const POINT_TOP = -0.18;
const COMMA_BOTTOM = 0.05;
const MID_GREY = 128;

/** The point or comma that stands between two digits at a place, with no space beside it. */
const separatorAt = ({ data, width, height }: Plane, share: number) => {
  const columns = range(
    Math.max(0, Math.round(share * width - REACH.back * height)),
    Math.min(width, share * width + REACH.ahead * height),
  ).map((x) => range(height).filter((y) => data[y * width + x] < MID_GREY));
  const bottomOf = (rows: number[]) => rows[rows.length - 1];
  const foot = highest(
    columns.filter(([top]) => top < height / 2),
    bottomOf,
  );
  const outline = columns
    .map((rows) => {
      if (rows.length === 0) return " ";
      if (rows[0] < foot + POINT_TOP * height) return "#";
      return bottomOf(rows) > foot + COMMA_BOTTOM * height ? "," : ".";
    })
    .join("");
  const [onward, mark] = outline.match(/ +([.,]{2,}) .*/) ?? [];
  if (!onward || onward.includes(" ".repeat(SPACE * height))) return;
  return mark.includes(",") ? "," : ".";
};

/** In small type Tesseract takes a decimal point for a space, or adds one beside it. The line's ink tells. */
export const joinSplitNumbers = <Word extends Piece>(
  words: Word[],
  line: Plane,
) => {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const [, before, read, after] =
      `${last?.text} ${word.text}`.match(/^(.*\d)([.,]? [.,]?)(\d.*)$/) ?? [];
    const seen = read && separatorAt(line, word.from);
    if (last && seen && last.from < word.from)
      joined[joined.length - 1] = {
        ...last,
        text: before + (read.trim()[0] ?? seen) + after,
        to: word.to,
        confidence: Math.min(last.confidence, word.confidence),
      };
    else joined.push(word);
  }
  return joined;
};
