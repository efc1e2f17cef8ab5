import { findNeighbours } from "../neighbours";
import { toPiece, widen, type Piece } from "../piece";

const CAPITAL = /^["“«]?[A-ZÀ-ÞΑ-ΩА-Я]['’]?$/;
/** "A" and "I" are words too, and mostly so before these. */
const WHOLE_WORD =
  /^(?:A (?:few|new|good|great|long|little|man|year|lot)|I (?:am|was|have|had|do|did|think|remember|once))\b/i;

/** Sets each large initial at the start of the first line that it stands beside. */
export const attachDropCapitals = (pieces: Piece[]): Piece[] => {
  const { within } = findNeighbours(pieces);
  const kept = new Set(pieces);
  for (const capital of pieces.filter((piece) => CAPITAL.test(piece.text))) {
    const beside = within(
      capital,
      -0.6,
      0.5,
      widen(capital, capital.size),
    ).filter(
      (line) =>
        line.spans.length > 1 &&
        line.size < capital.size / 1.6 &&
        Math.abs(line.left - capital.right) < 1.5 * line.size,
    );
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
