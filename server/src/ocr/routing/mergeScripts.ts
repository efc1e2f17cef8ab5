import { shareOf } from "@right-click/common/layout/lists";
import type { TextRun, Word } from "@right-click/common/page/words";
import { keepWords, searchByPlace } from "@right-click/common/page/runs";
import { isMostlyWellRead, isWellRead, sizeOf } from "@/ocr/wellRead";

/** Cyrillic, Greek and Vietnamese pass for plain Latin, so a reading must be this much surer to displace them. */
const LEAD = 0.25;
/** A line with this share of its words outdone is all Latin. */
const LATIN_LINE_SHARE = 0.5;
const PASSES_FOR_LATIN = /[\p{Script=Cyrillic}\p{Script=Greek}à-ưẠ-ỹ]/u;
const PLAIN_LATIN = /^[!-~]*[a-z\d][!-~]*$/i;

const isBetter = (rival: Word, word: Word) => {
  const lead =
    PLAIN_LATIN.test(rival.text) && !PASSES_FOR_LATIN.test(word.text)
      ? 0
      : LEAD;
  return isWellRead(rival) && rival.confidence > word.confidence + lead;
};

/**
 * Joins a reading in another script with the first one, which stands wherever
 * it is clearly better: in Latin names, addresses and whole lines.
 */
export const mergeScripts = (other: TextRun[], first: TextRun[]): TextRun[] => {
  const rivalsOf = searchByPlace(first);
  const isOutdone = (word: Word) => {
    const rivals = rivalsOf(word);
    return (
      sizeOf(rivals) >= word.text.length / 2 &&
      rivals.every((rival) => isBetter(rival, word))
    );
  };
  const merged = other
    .filter(({ words }) => shareOf(words, isOutdone) < LATIN_LINE_SHARE)
    .map(({ words, ...run }) => ({
      ...run,
      words: [
        ...new Set(
          words.flatMap((word) => (isOutdone(word) ? rivalsOf(word) : word)),
        ),
      ],
    }));
  const mergedAt = searchByPlace(merged);
  return [
    ...merged,
    ...keepWords(first, (word) => mergedAt(word).length === 0).filter(
      isMostlyWellRead,
    ),
  ];
};
