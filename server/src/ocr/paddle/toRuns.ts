import type { TextRun, Word } from "@right-click/common/page/words";
import { inLikelyCase } from "@/ocr/likelyCase";
import {
  type Glyph,
  isIdeograph,
  isSpace,
  meanChance,
} from "@/ocr/paddle/read/lattice";
import { beliefIn, type Choice } from "@/ocr/paddle/spell/choose";
import { aspectOf, boxBetween, type Ribbon } from "@/ocr/ribbon";

type Group = { glyphs: Glyph[]; isJoined: boolean; choice: Choice };

/** A ribbon leaves a margin above and below its letters. */
const INK_SHARE = 0.8;

/** In line heights: wider than any space between words. */
const WIDE_GAP = 1.5;

/** Unspaced text has no space at a gutter either. */
const standsOff = (glyph: Glyph, before: Glyph) =>
  isIdeograph(before) && /[\p{L}\p{N}]/u.test(glyph.text);

/** Each ideograph is a word of its own, so that it can be found and corrected. */
const groupsOf = (choice: Choice) => {
  const { glyphs } = choice;
  const groups: Group[] = [];
  glyphs.forEach((glyph, i) => {
    if (isSpace(glyph)) return;
    const isJoined = i > 0 && !isSpace(glyphs[i - 1]);
    if (isJoined && !isIdeograph(glyph) && !standsOff(glyph, glyphs[i - 1]))
      groups[groups.length - 1].glyphs.push(glyph);
    else groups.push({ glyphs: [glyph], isJoined, choice });
  });
  return groups;
};

const textOf = ({ glyphs }: Group) => glyphs.map(({ text }) => text).join("");

/** A word list vouches for no number, and for no scrap of a word. */
const WHOLE_WORD = /^\P{N}*\p{L}{3}\P{N}*$/u;

const confidenceOf = (group: Group) => {
  const { glyphs, choice } = group;
  const weakest = Math.min(1, ...glyphs.map(({ chance }) => chance));
  // A stretch of ideographs is too long for its rivals to say much about any one.
  if (isIdeograph(glyphs[0])) return weakest;
  const text = textOf(group);
  const shakiness = 1 - Math.sqrt(weakest * meanChance(glyphs));
  const fragility = WHOLE_WORD.test(text) ? Math.min(1, choice.fragility) : 1;
  return Math.min(1, beliefIn(text, choice) * (1 - shakiness * fragility));
};

/** In line heights. */
const halfWidthOf = (glyph: Glyph) =>
  isIdeograph(glyph) || /[mwMW@%—]/.test(glyph.text) ? 0.38 : 0.22;

/** Places a line's words on the page, by where along it their glyphs were seen. */
export const toRuns = (line: Ribbon, choices: Choice[]): TextRun[] => {
  const length = aspectOf(line);
  const ink = { ...line, height: line.height * INK_SHARE };
  const groups = choices.flatMap(groupsOf);
  const runs: TextRun[] = [];
  let end = -Infinity;
  groups.forEach((group, i) => {
    const { glyphs, isJoined } = group;
    const [first, last] = [glyphs[0], glyphs[glyphs.length - 1]];
    const halfwayToNext =
      (last.at + (groups[i + 1]?.glyphs[0].at ?? Infinity)) / 2;
    const start = Math.max(0, end, first.at - halfWidthOf(first));
    if (start - end > WIDE_GAP && !isJoined) runs.push({ words: [] });
    end = Math.max(
      start + 0.05,
      Math.min(length, halfwayToNext, last.at + halfWidthOf(last)),
    );
    const confidence = confidenceOf(group);
    const word: Word = {
      text: inLikelyCase({ text: textOf(group), confidence }),
      box: boxBetween(ink, start / length, end / length),
      confidence,
      ...(isJoined && { isJoinedToPrevious: true }),
    };
    runs[runs.length - 1].words.push(word);
  });
  return runs;
};
