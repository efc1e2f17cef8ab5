import type { Oddness } from "@/ocr/paddle/spell/oddness";
import type { Spelling } from "@/ocr/paddle/spell/spellings";
import { bestOf, sumOf } from "@/ocr/statistics";

/** One reader's spellings of a stretch, and how much its word counts. */
export type Opinion = { spellings: Spelling[]; weight: number };

/** `lead` is its share of the belief in all the spellings on offer. */
export type Choice = Spelling & { lead: number };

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
  const scored = [...candidates.values()].map((spelling) => ({
    spelling,
    score:
      sumOf(
        opinions,
        (opinion) => opinion.weight * logChance(opinion, spelling.text),
      ) -
      ODDNESS_WEIGHT * oddness(spelling.text),
  }));
  const best = bestOf(scored, ({ score }) => score);
  return {
    ...best.spelling,
    lead: 1 / sumOf(scored, ({ score }) => Math.exp(score - best.score)),
  };
};
