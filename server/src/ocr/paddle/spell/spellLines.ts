import clamp from "lodash/clamp.js";
import type { Excerpt } from "@/ocr/paddle/read/readLines";
import type { Lattice } from "@/ocr/paddle/read/lattice";
import { type Reader, readSets } from "@/ocr/paddle/read/reader";
import { type Choice, choose } from "@/ocr/paddle/spell/choose";
import {
  mayHaveLostDigit,
  ROOMY_DIGIT_PITCH,
} from "@/ocr/paddle/spell/crowding";
import { favourKnownPairs } from "@/ocr/paddle/spell/ideographPairs";
import { createOddness, type Oddness } from "@/ocr/paddle/spell/oddness";
import { joinNear, excerptOf, reconsider } from "@/ocr/paddle/spell/secondLook";
import {
  spacesOf,
  spellingsWithin,
  splitAt,
  WHOLE_LINE,
} from "@/ocr/paddle/spell/stretches";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";

/** Trades time for accuracy: a riskier word goes to the careful reader. */
const GREATEST_RISK = 0.1;

/** A word read this surely shows what language the page is in. */
const SURE_WORD = 0.8;

/** In nats: the cost of a spelling that has not one letter for each glyph. */
const MISCOUNT = 5;

/** Roughly the chance of being wrong. */
const riskOf = ({ chance, belief, fragility }: Choice) =>
  (1 - chance) * fragility + (1 - belief) * 0.5;

const draftOf = (lattice: Lattice) => ({
  lattice,
  words: splitAt(WHOLE_LINE, spacesOf(lattice)).map((word) => ({
    ...word,
    spellings: spellingsWithin(lattice, word),
  })),
});

const isDoubtful = (choice: Choice) =>
  riskOf(choice) > GREATEST_RISK || mayHaveLostDigit(choice);

/**
 * Reads lines into words. The `first` reader sees them all; a `second` sees only
 * the words that neither the first nor the word lists can settle. Each line is
 * spelled as it arrives, while the threads read on.
 */
export const spellLines = async (
  lines: Ribbon[],
  first: Reader,
  second?: Reader,
) => {
  const early = await Promise.all(
    first(lines).map(async (lattice) => draftOf(await lattice)),
  );
  // Only lines of ideographs change once the whole page is known.
  const drafts = favourKnownPairs(early.map(({ lattice }) => lattice)).map(
    (lattice, i) =>
      lattice === early[i].lattice ? early[i] : draftOf(lattice),
  );
  const oddness = createOddness(
    drafts
      .flatMap(({ words }) => words)
      .flatMap(({ spellings: [{ text, chance }] }) =>
        chance > SURE_WORD ? [text] : [],
      ),
  );
  const wordsByLine = drafts.map(({ words }) =>
    words.map(({ spellings, ...word }) => ({
      ...word,
      choice: choose([{ spellings, weight: 1 }], oddness),
    })),
  );
  if (!second)
    return {
      oddness,
      spelled: wordsByLine.map((words) => words.map(({ choice }) => choice)),
    };

  const doubtsByLine = wordsByLine.map((words) =>
    joinNear(words.filter(({ choice }) => isDoubtful(choice))),
  );
  const excerptsByLine = doubtsByLine.map((doubts, line) =>
    doubts.map((doubt) => excerptOf(lines[line], doubt, drafts[line].lattice)),
  );
  const respell = (closeUps: Lattice[], line: number) => {
    const doubts = doubtsByLine[line];
    const settled = wordsByLine[line].filter(({ from, to }) =>
      doubts.every((doubt) => from < doubt.from || to > doubt.to),
    );
    const reconsidered = doubts.flatMap((doubt, i) =>
      reconsider(doubt, drafts[line].lattice, closeUps[i], oddness),
    );
    return [...settled, ...reconsidered]
      .sort((a, b) => a.from - b.from)
      .map(({ choice }) => choice);
  };
  const spelled = await Promise.all(
    readSets(second, excerptsByLine).map(async (closeUps, line) =>
      respell(await closeUps, line),
    ),
  );
  return { oddness, spelled };
};

/** Reads a line with one reader. A word whose glyphs were counted should have that many letters. */
export const spellLine = async (
  line: Excerpt,
  reader: Reader,
  oddness: Oddness,
) => {
  const { glyphCount } = line;
  const widening = clamp(
    (ROOMY_DIGIT_PITCH * (glyphCount ?? 0)) / (aspectOf(line) - 0.4),
    1,
    2,
  );
  const excerpt: Excerpt = { ...line, widening };
  const { words } = draftOf(await reader([excerpt])[0]);
  const miscount = (text: string) =>
    words.length === 1 &&
    glyphCount &&
    text.replaceAll(" ", "").length !== glyphCount
      ? MISCOUNT
      : 0;
  return words.map(({ spellings }) =>
    choose(
      [{ spellings, weight: 1 }],
      (text) => oddness(text) + miscount(text),
    ),
  );
};
