import { sum } from "@right-click/common/layout/lists";
import once from "lodash/once.js";
import range from "lodash/range.js";
import type { Option } from "@/ocr/paddle/read/lattice";

/** The readers met these so seldom in training that they rate them far too low. */
const RARE_SIGNS = new Set("₹₺₽₩₪₫₱₴¼¾");
const RARE_SIGN_WEIGHT = 40;
/** They met far more Chinese than Japanese, and favour its forms of a character. */
const UNCOMMON_KANJI_WEIGHT = 0.03;

/** The first level of JIS X 0208, which is rows 16 to 47 of EUC-JP. */
const commonKanji = once(() => {
  const codes = range(0xb0, 0xd0).flatMap((row) =>
    range(0xa1, 0xff).flatMap((cell) => [row, cell]),
  );
  return new Set(
    `々${new TextDecoder("euc-jp").decode(Uint8Array.from(codes))}`,
  );
});

const weightOf = (text: string, isJapanese: boolean) => {
  if (RARE_SIGNS.has(text)) return RARE_SIGN_WEIGHT;
  return isJapanese && /\p{Script=Han}/u.test(text) && !commonKanji().has(text)
    ? UNCOMMON_KANJI_WEIGHT
    : 1;
};

/** Shares the options' chance out anew, by their weights. */
export const reweigh = (options: Option[], weigh: (text: string) => number) => {
  if (options.length === 1) return options;
  const weighed = options.map(({ text, chance }) => ({
    text,
    chance: chance * weigh(text),
  }));
  const [before, after] = [options, weighed].map((list) =>
    sum(list, ({ chance }) => chance),
  );
  return weighed
    .map(({ text, chance }) => ({ text, chance: (chance * before) / after }))
    .sort((a, b) => b.chance - a.chance);
};

/** Corrects a step's chances for what the readers' training made them expect. */
export const withPriors = (options: Option[], isJapanese = false) =>
  reweigh(options, (text) => weightOf(text, isJapanese));
