import { pairsOf, sum } from "@right-click/common/layout/lists";
import countBy from "lodash/countBy.js";
import memoize from "lodash/memoize.js";
import once from "lodash/once.js";
import {
  isIdeograph,
  type Lattice,
  likeliestGlyphs,
  type Option,
  type Step,
} from "@/ocr/paddle/read/lattice";
import { reweigh } from "@/ocr/paddle/read/priors";

/** How many times likelier two characters are side by side if they are a word, and each time that the page has them. */
const FAVOUR = { word: 30, onPage: 30 };
/** A gap, a digit or a comma has no pairs, and stands level with a character that has a little support. */
const NO_IDEOGRAPH_WEIGHT = 3;
/** A pair that was read this surely is on the page. */
const SURE = 0.8;
/** A less likely neighbour is not worth looking up. */
const LEAST_CHANCE = 0.02;

/** It parts Chinese and Japanese by a dictionary of both. */
const segmenter = once(() => new Intl.Segmenter("zh", { granularity: "word" }));

/** Nearly any two kana pass for a word. */
const isWord = (pair: string) =>
  /^\p{Script=Han}/u.test(pair) &&
  segmenter().segment(pair).containing(0)?.segment === pair;

const isInked = ({ options }: Step) =>
  sum(options, ({ text, chance }) => (text.trim() ? 0 : chance)) < 0.5;

const likelyIdeographs = (step?: Step) =>
  step?.options.filter(
    (option) => option.chance > LEAST_CHANCE && isIdeograph(option),
  ) ?? [];

/** Chinese and Japanese have no spaces to look words up by, so each character is judged by its neighbours. */
export const favourKnownPairs = (lattices: Lattice[]): Lattice[] => {
  const timesOnPage = once(() =>
    countBy(
      lattices
        .flatMap((lattice) => pairsOf(likeliestGlyphs(lattice)))
        .filter(([a, b]) => a.chance * b.chance > SURE),
      ([a, b]) => a.text + b.text,
    ),
  );
  const favourOf = memoize(
    (pair: string) =>
      FAVOUR.word * Number(isWord(pair)) +
      FAVOUR.onPage * (timesOnPage()[pair] ?? 0),
  );
  const support = (neighbours: Option[], pairWith: (text: string) => string) =>
    1 +
    sum(neighbours, ({ text, chance }) => chance * favourOf(pairWith(text)));

  const judge = (step: Step, before: Option[], after: Option[]): Step => ({
    ...step,
    options: reweigh(step.options, (text) =>
      isIdeograph({ text })
        ? support(before, (other) => other + text) *
          support(after, (other) => text + other)
        : NO_IDEOGRAPH_WEIGHT,
    ),
  });

  return lattices.map((lattice) => {
    if (!lattice.some(({ options }) => isIdeograph(options[0]))) return lattice;
    const inked = lattice.filter(isInked);
    return lattice.map((step) => {
      const at = step.options.length > 1 ? inked.indexOf(step) : -1;
      return at < 0
        ? step
        : judge(
            step,
            likelyIdeographs(inked[at - 1]),
            likelyIdeographs(inked[at + 1]),
          );
    });
  });
};
