import type { Word } from "@right-click/common/page/words";
import { find } from "linkifyjs";
import {
  piecesOfWords,
  rangeOfText,
} from "@right-click/common/search/pageText";

export const SAFE_LINK = /^(https?|mailto):/i;
/** "late.It" is two sentences that lost their space, not a site in Italy. */
const RUN_ON_SENTENCE = /^\w+\.[A-Z][a-z]+$/;

/** Digits alone are more often an amount or a date, so a number must look like one. */
const PHONE_NUMBER = new RegExp(
  [
    /\+\d[\d ().-]{7,18}\d/,
    /\(\d{2,4}\) ?\d{3,4}[ -]?\d{3,4}\b/,
    /\b\d{3}[.-]\d{3}[.-]\d{4}\b/,
    /(?<=\b(?:t[eé]l\w*|phone|fax|mobile|móvil)(?: no)?[.: ]{1,4})\(?\d[\d ().-]{5,16}\d/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "gi",
);

const webLinksIn = (text: string) =>
  find(text, { defaultProtocol: "https" }).filter(
    ({ href, value }) => SAFE_LINK.test(href) && !RUN_ON_SENTENCE.test(value),
  );

const phoneLinksIn = (text: string) =>
  [...text.matchAll(PHONE_NUMBER)]
    .map(({ index, 0: number }) => ({
      start: index,
      end: index + number.length,
      href: `tel:${number.replace(/\(0\)|[^\d+]/g, "")}`,
    }))
    .filter(({ href }) => /\d{7}/.test(href));

/** The web addresses, e-mail addresses and phone numbers among a line's words. */
export const findLinks = (words: Word[]) => {
  const pieces = piecesOfWords(words);
  const text = pieces.join("");
  return [...webLinksIn(text), ...phoneLinksIn(text)].map(
    ({ start, end, href }) => ({
      href,
      ...rangeOfText(pieces, start, end),
    }),
  );
};
