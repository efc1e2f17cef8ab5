import { groupBy } from "@right-click/common/layout/lists";
import once from "lodash/once.js";
import { isNoCharacter } from "@/documents/pdf/garbling";
import type { Piece } from "@/documents/pdf/glyphRuns";
import type { Glyph } from "@/documents/pdf/glyphs";
import { wordListsFor } from "@/ocr/paddle/spell/wordLists";

type Use = { word: Piece; glyph: Glyph };

const LIGATURES = [
  "fi",
  "fl",
  "ff",
  "ffi",
  "ffl",
  "ti",
  "tt",
  "tti",
  "ft",
  "tf",
  "Th",
];
/** Small letters, and the marks that stand in and around ordinary words. */
const ORDINARY = /^[a-zß-öø-ž.,'’()\p{No}-]/u;
const HAS_SMALL_LETTERS = /\p{Ll}.*\p{Ll}/u;
/** A word that holds something else than a capital, small letters and closing marks. */
const UNUSUAL = /^(?![(“"‘']*\p{Lu}?[a-zß-öø-ž'’-]*[.,;:!?)”"]*$)/u;
const EDGE_MARKS = /^\P{L}+|\P{L}+$/gu;
/** In ems. A narrow letter that is wider than this has another letter on it. */
const WIDEST_LETTER = 0.5;
const LONG_WORD = /\p{L}{4}/u;
const ORDINAL = /\d(st|nd|rd|th)\b/;

/** Fonts often name a ligature by one of its letters. */
const isTooWide = (glyph: Glyph, index: number, glyphs: Glyph[]) =>
  "ftil".includes(glyph.text) &&
  glyph.length > WIDEST_LETTER * glyph.style.em &&
  !glyph.style.font.isFixedWidth &&
  glyphs[index - 1]?.length !== glyph.length &&
  glyphs[index + 1]?.length !== glyph.length;

const isOdd = (glyph: Glyph, index: number, glyphs: Glyph[]) =>
  !ORDINARY.test(glyph.text) || isTooWide(glyph, index, glyphs);

/** The same glyph, as far as its character and its width tell. */
const shapeOf = ({ glyph: { text, length, style } }: Use) =>
  `${text} ${(length / style.em).toFixed(2)}`;

const isNamelessLetter = ({ word, glyph }: Use) =>
  isNoCharacter(glyph) &&
  word.glyphs.some(
    ({ text, style }) => style.font === glyph.style.font && /\p{L}/u.test(text),
  );

const spell = ({ word, glyph }: Use, text: string) =>
  word.glyphs
    .map((other) => (other === glyph ? text : other.text))
    .join("")
    .toLowerCase();

const isInitial = ({ word: { glyphs }, glyph }: Use) =>
  /[A-Z]/.test(glyph.text) &&
  !/\p{L}/u.test(glyphs[glyphs.indexOf(glyph) - 1]?.text ?? "");

const isSpoilt = ({ word, glyph }: Use) =>
  !isInitial({ word, glyph }) &&
  HAS_SMALL_LETTERS.test(word.text) &&
  !ORDINAL.test(word.text) &&
  (UNUSUAL.test(word.text) || ORDINARY.test(glyph.text));

/**
 * The glyphs that may be ligatures under a wrong name, as in "con@rm" and
 * "eGect": most words that hold them are known ones only with a ligature there.
 */
export const suspectLigatures = (words: Piece[]): Set<Glyph> => {
  const uses = words.flatMap((word) =>
    word.glyphs.filter(isOdd).map((glyph) => ({ word, glyph })),
  );
  const lists = once(() =>
    wordListsFor(words.map(({ text }) => text.toLowerCase())),
  );
  const isKnown = (text: string) => {
    const bare = text.replace(EDGE_MARKS, "");
    return lists().some((list) => list.has(bare));
  };
  const needsLigature = (use: Use) =>
    LIGATURES.map((ligature) => spell(use, ligature)).some(
      (text) => LONG_WORD.test(text) && isKnown(text),
    ) &&
    (/\p{Lu}/u.test(use.glyph.text) || !isKnown(spell(use, use.glyph.text)));
  const isMisnamed = (ofShape: Use[]) => {
    const spoilt = ofShape.filter(isSpoilt);
    return (
      2 * spoilt.length >= ofShape.length &&
      3 * spoilt.filter(needsLigature).length >= ofShape.length
    );
  };
  const suspects = [
    ...uses.filter(isNamelessLetter),
    ...[...groupBy(uses, shapeOf).values()].filter(isMisnamed).flat(),
  ];
  return new Set(suspects.map(({ glyph }) => glyph));
};
