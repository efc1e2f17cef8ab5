import { type Readers, readSets } from "@/ocr/paddle/read/reader";
import { type Choice, choose } from "@/ocr/paddle/spell/choose";
import { mayHaveLostDigit } from "@/ocr/paddle/spell/crowding";
import {
  createOddness,
  type Oddness,
  UNKNOWN,
} from "@/ocr/paddle/spell/oddness";
import { joinNear, excerptOf, reconsider } from "@/ocr/paddle/spell/secondLook";
import {
  spacesOf,
  spellingsWithin,
  splitAt,
  WHOLE_LINE,
} from "@/ocr/paddle/spell/stretches";
import type { Ribbon } from "@/ocr/ribbon";

/** Trades time for accuracy: a riskier word goes to the careful reader. */
const GREATEST_RISK = 0.1;

/** A word read this surely shows what language the page is in. */
const SURE_WORD = 0.8;

/** Roughly the chance of being wrong: a shaky reading of a common word is seldom so. */
const riskOf = ({ text, chance, belief }: Choice, oddness: Oddness) =>
  (1 - chance) * Math.exp(0.5 * (oddness(text) - UNKNOWN)) + (1 - belief) * 0.5;

/**
 * Reads lines into words. The quick reader sees them all; the careful one sees
 * only the words that neither the quick reader nor the word lists can settle.
 */
export const spellLines = async (
  lines: Ribbon[],
  readers: Readers,
): Promise<Choice[][]> => {
  const lattices = await readers.quick(lines);
  const drafts = lattices.map((lattice) =>
    splitAt(WHOLE_LINE, spacesOf(lattice)).map((word) => ({
      ...word,
      spellings: spellingsWithin(lattice, word),
    })),
  );
  const oddness = createOddness(
    drafts
      .flat()
      .flatMap(({ spellings: [{ text, chance }] }) =>
        chance > SURE_WORD ? [text] : [],
      ),
  );
  const wordsByLine = drafts.map((words) =>
    words.map(({ spellings, ...word }) => ({
      ...word,
      choice: choose([{ spellings, weight: 1 }], oddness),
    })),
  );
  const doubtsByLine = wordsByLine.map((words) =>
    joinNear(
      words.filter(
        ({ choice }) =>
          riskOf(choice, oddness) > GREATEST_RISK || mayHaveLostDigit(choice),
      ),
    ),
  );
  const closeUps = await readSets(
    readers.careful,
    doubtsByLine.map((doubts, line) =>
      doubts.map((doubt) => excerptOf(lines[line], doubt, lattices[line])),
    ),
  );
  return doubtsByLine.map((doubts, line) => {
    const settled = wordsByLine[line].filter(({ from, to }) =>
      doubts.every((doubt) => from < doubt.from || to > doubt.to),
    );
    const reconsidered = doubts.flatMap((doubt, i) =>
      reconsider(doubt, lattices[line], closeUps[line][i], oddness),
    );
    return [...settled, ...reconsidered]
      .sort((a, b) => a.from - b.from)
      .map(({ choice }) => choice);
  });
};
