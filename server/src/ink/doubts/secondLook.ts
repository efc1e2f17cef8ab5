import { best, sum } from "@right-click/common/layout/lists";
import { angleOf } from "@right-click/common/page/geometry";
import {
  keepWords,
  searchByPlace,
  wordsIn,
} from "@right-click/common/page/runs";
import { isUnspaced } from "@right-click/common/page/scripts";
import type { Quad, TextRun, Word } from "@right-click/common/page/words";
import type { Doubt } from "@/ink/doubts/doubt";
import { markForChecking } from "@/ink/ledger";
import { asFraction } from "@/ink/proof/fractions";
import type { Survey } from "@/ink/surveyInk";
import type { Reading } from "@/ocr/engine";
import { angleOf as angleOfLine, reversed } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** A page with more doubts than this is mostly noise, and the rest are not worth the time. */
const MOST_DOUBTS = 150;
/** What a new reading needs: a speck reads as some letter more easily than as a word. */
const LEAST_CONFIDENCE = { counted: 0.6, word: 0.75, letter: 0.9 };

/** Evidence that is granted to the way that the page's turned text runs, and to a turned word over its letters read upright. */
const FAVOUR = { usualWay: 0.5, turned: 0.2 };

const lengthOf = (words: Word[]) => sum(words, ({ text }) => [...text].length);

const textOf = (words: Word[]) => words.map(({ text }) => text).join(" ");

/** Grows with each letter that is sure, and shrinks with each that is a guess. */
const evidenceOf = (words: Word[]) =>
  sum(words, (word) => lengthOf([word]) * (word.confidence - 0.5));

const isBelievable = (
  words: Word[],
  { glyphCount, isPrint }: Doubt,
  isLatin: boolean,
) => {
  const length = lengthOf(words);
  const confidence = evidenceOf(words) / length + 0.5;
  if (isLatin && words.some(({ text }) => isUnspaced(text))) return false;
  if (!isPrint && length !== glyphCount) return false;
  const kind = isPrint && length === glyphCount ? "counted" : "word";
  return (
    length > glyphCount / 2 &&
    confidence >= LEAST_CONFIDENCE[length > 2 ? kind : "letter"]
  );
};

/** The word that a strip spells, at the place that its letters came from. */
const asOneWord = (runs: TextRun[], box: Quad): TextRun[] => {
  const words = wordsIn(runs);
  if (words.length === 0) return [];
  const confidence = Math.min(...words.map((word) => word.confidence));
  return [
    {
      words: [
        { text: words.map(({ text }) => text).join(""), box, confidence },
      ],
    },
  ];
};

/** Reads the places in doubt. Gives the page's runs, amended, and the print that is still unread. */
export const takeSecondLook = async (
  page: Raster,
  { runs, doubts, isLatin }: Survey,
  readMore: Reading["readMore"],
) => {
  const wordsAt = searchByPlace(runs);
  const readWays = (
    { line, isTurned, strip, box, glyphCount, words }: Doubt,
    index: number,
  ) =>
    Promise.all(
      (isTurned ? [line, reversed(line)] : [line]).map(async (way) => {
        const read =
          readMore && index < MOST_DOUBTS
            ? await readMore(strip ?? page, [{ ...way, glyphCount }])
            : [];
        // The line's margins may show a letter of the next word.
        const isOwn = (word: Word) =>
          isTurned ||
          word.text.length > 1 ||
          wordsAt(word).every((other) => words.includes(other));
        // They may show the first dots of a leader too.
        const last = wordsIn(read).at(-1);
        if (last && lengthOf(wordsIn(read)) > glyphCount)
          last.text = last.text.replace(/(?<=[^.…])[.…]+$/, "");
        return strip ? asOneWord(read, box) : keepWords(read, isOwn);
      }),
    );
  const readings = await Promise.all(doubts.map(readWays));
  // "61" reads as well the other way up, so all the page's turned text has a say.
  const turnedWords = wordsIn([
    ...runs,
    ...readings.filter((ways) => ways.length > 1).flat(2),
  ]);
  const down = doubts.find(({ isTurned }) => isTurned)?.line;
  const downwardLead = down
    ? sum(
        turnedWords,
        (word) =>
          evidenceOf([word]) *
          Math.round(Math.cos(angleOf(word.box) - angleOfLine(down))),
      )
    : 0;
  const usualWay = downwardLead < 0 ? 1 : 0;

  const replaced = new Set<Word>();
  const added: TextRun[] = [];
  const unread: Quad[] = [];
  doubts.forEach((doubt, index) => {
    const ways = readings[index];
    const reading =
      best(
        ways,
        (way) =>
          evidenceOf(wordsIn(way)) +
          (way === ways[usualWay] ? FAVOUR.usualWay : 0),
      ) ?? [];
    const words = wordsIn(reading);
    const isBetter = doubt.strip
      ? evidenceOf(words) > 0
      : isBelievable(words, doubt, isLatin) &&
        evidenceOf(words) >
          evidenceOf(doubt.words) - (doubt.isTurned ? FAVOUR.turned : 0);
    const isSame =
      !doubt.strip &&
      !doubt.isShaken &&
      textOf(words) === textOf(doubt.words) &&
      words.every(
        ({ box }) => Math.cos(angleOf(box) - angleOf(doubt.words[0].box)) > 0.5,
      );
    if (
      isBetter &&
      !isSame &&
      !doubt.words.some((word) => replaced.has(word))
    ) {
      for (const word of doubt.words) replaced.add(word);
      added.push(...reading);
      const fraction = doubt.isFraction && asFraction(textOf(words));
      if (fraction)
        markForChecking(Object.assign(words[0], { text: fraction }));
    } else if (doubt.uncovered) unread.push(doubt.uncovered);
  });
  return {
    runs: [...keepWords(runs, (word) => !replaced.has(word)), ...added],
    unread,
  };
};
