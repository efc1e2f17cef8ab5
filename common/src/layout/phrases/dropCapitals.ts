import { findNeighbours, type Neighbours } from "../neighbours";
import { toPiece, widen, type Piece } from "../piece";
import { startsInLowerCase } from "../wording";

const CAPITAL = /^["“«]?[A-ZÀ-ÞΑ-ΩА-Я]['’]?$/;
/** "A" and "I" are words too, and mostly so before these. */
const WHOLE_WORD =
  /^(?:A (?:few|new|good|great|long|little|man|year|lot)|I (?:am|was|have|had|do|did|think|remember|once))\b/i;

/** OCR may box only the core of an initial, so half a word beside it widens the search. */
const linesBeside = (capital: Piece, { within }: Neighbours) => {
  const near = (above: number, reach: number) =>
    within(capital, -above, 0.5, widen(capital, 2 * capital.size)).filter(
      (line) =>
        line.spans.length > 1 &&
        line.size < capital.size / 1.6 &&
        line.left - capital.right > -1.5 * line.size &&
        line.left - capital.right < reach * line.size,
    );
  const loose = near(0.8, 3);
  return loose.length && startsInLowerCase(loose[0].text)
    ? loose
    : near(0.6, 1.5);
};

/** Sets each large initial at the start of the first line that it stands beside. */
export const attachDropCapitals = (pieces: Piece[]): Piece[] => {
  const neighbours = findNeighbours(pieces);
  const kept = new Set(pieces);
  for (const capital of pieces.filter((piece) => CAPITAL.test(piece.text))) {
    const beside = linesBeside(capital, neighbours);
    if (beside.length < 2 || !kept.delete(beside[0])) continue;
    const [first, ...rest] = beside[0].spans;
    const isJoinedToPrevious = !WHOLE_WORD.test(
      `${capital.text} ${beside[0].text}`,
    );
    kept.delete(capital);
    kept.add(
      toPiece([
        {
          ...first,
          word: capital.spans[0].word,
          left: capital.left,
          right: first.left,
        },
        { ...first, word: { ...first.word, isJoinedToPrevious } },
        ...rest,
      ]),
    );
    // The lines beside it are not indented: they start where it does.
    for (const line of beside) line.left = capital.left;
  }
  return [...kept];
};
