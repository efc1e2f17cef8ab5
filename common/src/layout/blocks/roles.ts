import { isCaption } from "../captions";
import { extentOf, lengthOf, overlapOf, type Piece } from "../piece";
import type { Setting } from "../setting";
import { linesIn, type Draft } from "./drafts";

const FOOTNOTE_MARK =
  /^(?:\d{1,3}[.)]? ?(?:[\p{Lu}\p{Lo}“"]|http|www)|[⁰¹²³⁴-⁹*∗†‡§])/u;
/** In sizes, from the rule over footnotes to the middle of their first line. */
const FARTHEST_FOOTNOTE_RULE = 2;

const startsFootnotes = (lines: Piece[], { ink }: Setting) => {
  const [first] = lines;
  return (
    FOOTNOTE_MARK.test(first.text) ||
    ink.across.some(
      (rule) =>
        Math.abs(rule.left - first.left) < 2 * first.size &&
        lengthOf(rule) < 0.6 * lengthOf(first) &&
        rule.top < first.y &&
        rule.top > first.y - FARTHEST_FOOTNOTE_RULE * first.size,
    )
  );
};

/** Marks captions, and the small type at the foot of a column of running text. */
export const markNotes = (drafts: Draft[], setting: Setting): Draft[] => {
  const text = drafts
    .map(linesIn)
    .filter(
      (lines) =>
        lines.length > 1 &&
        setting.prose.has(lines[0]) &&
        !setting.isSmaller(lines),
    );
  let footnote: Piece | undefined;
  return drafts.map((draft) => {
    if ("grid" in draft || draft.role) return draft;
    const { lines } = draft;
    const [extent, [first]] = [extentOf(lines), lines];
    const isAtFoot = () => {
      const column = text.filter((other) => overlapOf(other[0], extent) > 0);
      return column.length > 0 && column.every((other) => other[0].y < first.y);
    };
    const isUnderFootnote =
      footnote && first.y > footnote.y && overlapOf(footnote, extent) > 0;
    if (isCaption(lines, setting)) return { ...draft, role: "caption" };
    const isFootnote =
      setting.isSmaller(lines) &&
      (isUnderFootnote || (startsFootnotes(lines, setting) && isAtFoot()));
    footnote = isFootnote ? first : undefined;
    return isFootnote ? { ...draft, role: "footnote" } : draft;
  });
};
