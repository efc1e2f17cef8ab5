import type { TextRun, Word } from "@right-click/common/page/words";
import { keepWords, searchByPlace } from "@/ocr/runs";
import { sumOf } from "@/ocr/tesseract/statistics";
import { isWellRead } from "@/ocr/tesseract/suspects";
import { T } from "@/ocr/tesseract/tune";

/** A Latin reading must be this much surer to displace the other script's. */
const LEAD = T("mlead", 0.25);

const sizeOf = (words: Word[]) => sumOf(words, ({ text }) => text.length);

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
      rivals.every(
        (rival) =>
          isWellRead(rival) && rival.confidence > word.confidence + LEAD,
      )
    );
  };
  const merged = other
    .filter(({ words }) => sizeOf(words.filter(isOutdone)) < sizeOf(words) / 2)
    .map(({ words }) => ({
      words: [
        ...new Set(
          words.flatMap((word) => (isOutdone(word) ? rivalsOf(word) : word)),
        ),
      ],
    }));
  const mergedAt = searchByPlace(merged);
  const isMostlyWellRead = ({ words }: TextRun) =>
    sizeOf(words.filter(isWellRead)) >= sizeOf(words) / 2;
  return [
    ...merged,
    ...keepWords(first, (word) => mergedAt(word).length === 0).filter(
      isMostlyWellRead,
    ),
  ];
};
