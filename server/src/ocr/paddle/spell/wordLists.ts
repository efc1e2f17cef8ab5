import { best } from "@right-click/common/layout/lists";
import { dictionary as de } from "@zxcvbn-ts/language-de";
import { dictionary as en } from "@zxcvbn-ts/language-en";
import { dictionary as es } from "@zxcvbn-ts/language-es-es";
import { dictionary as fr } from "@zxcvbn-ts/language-fr";
import { dictionary as it } from "@zxcvbn-ts/language-it";
import { dictionary as nl } from "@zxcvbn-ts/language-nl-be";
import { dictionary as pl } from "@zxcvbn-ts/language-pl";
import { dictionary as pt } from "@zxcvbn-ts/language-pt-br";
import memoize from "lodash/memoize.js";

type Lists = Record<string, string[]>;

/** Lower-case words by how common they are, from 0. */
export type Ranks = Map<string, number>;

const languages: Lists[] = [en, de, es, fr, it, nl, pl, pt];

/** Of a language's lists, those from subtitles and Wikipedia are by frequency. */
const rank = (lists: Lists, limit?: number): Ranks => {
  const ranks: Ranks = new Map();
  for (const [name, words] of Object.entries(lists)) {
    if (!/^(commonWords|wikipedia)/.test(name)) continue;
    words.slice(0, limit).forEach((word, place) => {
      ranks.set(word, Math.min(place, ranks.get(word) ?? place));
    });
  }
  return ranks;
};

const commonestOf = memoize((lists: Lists) => rank(lists, 3000));
const allOf = memoize((lists: Lists) => rank(lists));

/** The page's own language, then English, which turns up in every other. */
export const wordListsFor = (words: string[]): Ranks[] => {
  const telling = words.filter((word) => word.length > 2);
  const likeliest =
    best(
      languages,
      (lists) => telling.filter((word) => commonestOf(lists).has(word)).length,
    ) ?? en;
  return [...new Set([likeliest, en])].map(allOf);
};
