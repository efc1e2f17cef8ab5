import { chainsOf, findNeighbours } from "../neighbours";
import { joinPieces, sizeRatio, type Piece } from "../piece";
import { HEADLINE_SCALE, type Setting } from "../setting";
import { startsInLowerCase } from "../wording";
import { createRuleTest } from "./gaps";

/** In sizes of the title. */
const WIDEST_SPACE = 1.5;
const FARTHEST_TEXT = 3;

/**
 * Joins the parts of a title that has a space over a gutter. Two titles side by
 * side differ from it in that the second has text of its own, starting under it.
 */
export const joinTitles = (
  pieces: Piece[],
  { scaleOf, ink }: Omit<Setting, "prose">,
): Piece[] => {
  const { sorted, after, within } = findNeighbours(pieces);
  const isRuled = createRuleTest(ink.down);
  const isLarge = (piece: Piece) => scaleOf([piece]) >= HEADLINE_SCALE;
  const headsText = (title: Piece) => {
    const opening = within(title, 0.5, FARTHEST_TEXT, title).at(0);
    return opening && (isLarge(opening) || !startsInLowerCase(opening.text));
  };
  const startsColumn = (piece: Piece) =>
    within(piece, -FARTHEST_TEXT, FARTHEST_TEXT, piece).filter(
      (line) =>
        sizeRatio(line, piece) < 1.2 &&
        Math.abs(line.left - piece.left) < piece.size / 2,
    ).length > 2;
  return chainsOf(sorted, (piece) => {
    const next = isLarge(piece) && after(piece);
    const isRest =
      next &&
      sizeRatio(piece, next) < 1.2 &&
      next.left - piece.right < WIDEST_SPACE * piece.size &&
      !startsColumn(next) &&
      !isRuled(piece, { left: piece.right, right: next.left }) &&
      (startsInLowerCase(next.text) ||
        (!headsText(next) && /\p{L}{2}/u.test(next.text)));
    return isRest ? next : undefined;
  }).map(joinPieces);
};
