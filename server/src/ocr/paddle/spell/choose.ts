import { sum } from "@right-click/common/layout/lists";
import { type Oddness, UNKNOWN } from "@/ocr/paddle/spell/oddness";
import type { Spelling } from "@/ocr/paddle/spell/spellings";

/** One reader's spellings of a stretch, and how much its word counts. */
export type Opinion = { spellings: Spelling[]; weight: number };

/** `belief` sums to 1 over a choice and its rivals. */
export type Choice = Spelling & {
  belief: number;
  /** How much shaky letters count against it: 1 in an unknown word, far less in a common one. */
  fragility: number;
  rivals: { text: string; belief: number }[];
};

const ODDNESS_WEIGHT = 0.85;

/** How a reader rates a spelling that it did not offer, beside its favourite. */
const UNLISTED = 0.001;

const logChance = ({ spellings }: Opinion, text: string) => {
  const listed = spellings.find((spelling) => spelling.text === text);
  const unlisted = Math.min(
    spellings[0].chance * UNLISTED,
    spellings[spellings.length - 1].chance,
  );
  return Math.log(Math.max(listed?.chance ?? 0, unlisted, Number.MIN_VALUE));
};

/**
 * The spelling that the readers and the word lists together like best. Its
 * glyphs are those of the last reader that offered it.
 */
export const choose = (opinions: Opinion[], oddness: Oddness): Choice => {
  const offered = opinions.flatMap(({ spellings }) => spellings);
  const candidates = new Map(
    offered.map((spelling) => [spelling.text, spelling]),
  );
  const scored = [...candidates.values()].map((spelling) => {
    const cost = oddness(spelling.text);
    const fit = sum(
      opinions,
      (opinion) => opinion.weight * logChance(opinion, spelling.text),
    );
    return { spelling, cost, score: fit - ODDNESS_WEIGHT * cost };
  });
  const [winner, ...others] = scored.sort((a, b) => b.score - a.score);
  const total = sum(scored, ({ score }) => Math.exp(score - winner.score));
  const rivals = others.map(({ spelling: { text }, score }) => ({
    text,
    belief: Math.exp(score - winner.score) / total,
  }));
  const fragility = Math.exp(0.5 * (winner.cost - UNKNOWN));
  return { ...winner.spelling, belief: 1 / total, fragility, rivals };
};

const unspaced = (text: string) => text.replaceAll(" ", "");

/** The belief in one word of a choice: rivals that differ only elsewhere add to it. */
export const beliefIn = (word: string, { text, belief, rivals }: Choice) =>
  belief +
  sum(rivals, (rival) =>
    rival.text.split(" ").includes(word) ||
    unspaced(rival.text) === unspaced(text)
      ? rival.belief
      : 0,
  );
