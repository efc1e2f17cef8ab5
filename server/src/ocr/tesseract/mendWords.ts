import { best } from "@right-click/common/layout/lists";
import { changeWords, wordsIn } from "@right-click/common/page/runs";
import type { TextRun, Word } from "@right-click/common/page/words";
import { type Ranks, wordListsFor } from "@/ocr/paddle/spell/wordLists";
import { DOUBTFUL } from "@/ocr/wellRead";

/** In each group, worn type turns any one into any other. */
const LOOK_ALIKES =
  `c,e,o a,o,u a,s g,o g,e g,r n,u n,h h,b h,k v,y i,l,t i,l,1,I
  f,t t,r o,0 O,0,D,Q I,1,T S,5 B,8 E,F E,B G,C,6 H,N,M U,V U,O Z,2
  m,rn,in,ni d,cl w,vv u,ii h,li`
    .split(/\s+/)
    .map((group) => group.split(","));

/** A surer word is printed as it was read, be it a name or a misspelling. */
const SURE = 0.85;
/** Nearly every shorter string is one slip from some word. */
const LEAST_LENGTH = 4;
const RAREST_RANK = 20_000;

const slipsOf = (text: string) =>
  LOOK_ALIKES.flatMap((group) =>
    group.flatMap((seen) =>
      [...text.matchAll(new RegExp(seen, "g"))].flatMap(({ index }) =>
        group.map(
          (meant) =>
            text.slice(0, index) + meant + text.slice(index + seen.length),
        ),
      ),
    ),
  );

const hasUsualCase = (text: string) => /^(\p{Lu}+|\p{L}\p{Ll}*)$/u.test(text);

const mended = (text: string, lists: Ranks[]) => {
  const rankOf = (word: string) =>
    Math.min(
      ...lists.map((ranks) => ranks.get(word.toLowerCase()) ?? Infinity),
    );
  const isCode = /\d.*\d/.test(text);
  if (text.length < LEAST_LENGTH || isCode || rankOf(text) < Infinity)
    return text;
  const known = slipsOf(text).filter(
    (word) => hasUsualCase(word) && rankOf(word) < RAREST_RANK,
  );
  return best(known, (word) => -rankOf(word)) ?? text;
};

/** Turns each unsure non-word that is one slip from a common word into that word, and marks it. */
export const mendWords = (runs: TextRun[]) => {
  const lists = wordListsFor(
    wordsIn(runs).map(({ text }) => text.toLowerCase()),
  );
  return changeWords(runs, (word): Word => {
    if (word.confidence >= SURE) return word;
    const text = word.text.replace(/[\p{L}\d]+/gu, (part) =>
      mended(part, lists),
    );
    return text === word.text
      ? word
      : { ...word, text, confidence: Math.min(word.confidence, DOUBTFUL) };
  });
};
