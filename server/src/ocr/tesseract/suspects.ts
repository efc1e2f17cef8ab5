import { widthOf } from "@right-click/common/page/geometry";
import type { Word } from "@right-click/common/page/words";
import type { Reading } from "@/ocr/engine";
import { aspectOf, boxBetween, lengthOf, type Ribbon } from "@/ocr/ribbon";
import { keepWords, searchByPlace } from "@/ocr/runs";
import { sumOf } from "@/ocr/tesseract/statistics";

/** In heights: a shorter line may be an icon, a stamp or a smudge. */
const MIN_LENGTH = 3.5;
const SURE = 0.75;
const MIN_SHARE_READ = 0.45;
/** Any page has a few lines of handwriting or damage. */
const MIN_SUSPECT_SHARE = 0.15;

/** Cyrillic and Greek read as Latin give words such as "npnBeT" and "pa6oTa". */
const LOOK_ALIKE =
  /\p{Ll}\p{Lu}|\p{L}[036]\p{Ll}|\p{Script=Greek}\p{L}|\p{L}\p{Script=Greek}|\p{Script=Cyrillic}/u;

export const isWellRead = ({ text, confidence }: Word) =>
  confidence >= SURE && !LOOK_ALIKE.test(text);

/** A bent line is searched in straight pieces. */
const wordsAlong = (
  line: Ribbon,
  wordsAt: ReturnType<typeof searchByPlace>,
) => {
  const pieces = Math.ceil(aspectOf(line) / 8);
  const boxes = Array.from({ length: pieces }, (_, piece) =>
    boxBetween(line, piece / pieces, (piece + 1) / pieces),
  );
  return [...new Set(boxes.flatMap((box) => wordsAt({ box })))];
};

/** The lines that a first reading made little of, if they are enough to matter. */
export const suspectLines = ({ lines, runs }: Reading): Ribbon[] => {
  const wordsAt = searchByPlace(runs);
  const long = lines.filter((line) => aspectOf(line) >= MIN_LENGTH);
  const suspects = long.filter((line) => {
    const words = wordsAlong(line, wordsAt);
    const inked = lengthOf(line) - line.height;
    return (
      sumOf(words.filter(isWellRead), ({ box }) => widthOf(box)) <
      MIN_SHARE_READ * inked
    );
  });
  return sumOf(suspects, aspectOf) >= MIN_SUSPECT_SHARE * sumOf(long, aspectOf)
    ? suspects
    : [];
};

/** What is left of a reading beside lines in a script that cannot be read. */
export const withoutJunk = ({ runs }: Reading, unread: Ribbon[]) => {
  const wordsAt = searchByPlace(runs);
  const junk = new Set(unread.flatMap((line) => wordsAlong(line, wordsAt)));
  const sound = keepWords(runs, (word) => !junk.has(word)).filter(({ words }) =>
    words.every(isWellRead),
  );
  // Page numbers and stray digits alone would pass for the page's text.
  return sound.some(({ words }) =>
    words.some(({ text }) => /\p{L}{4}/u.test(text)),
  )
    ? sound
    : [];
};
