import { FARTHEST_NEXT_LINE, type Neighbours } from "../neighbours";
import { lengthOf, overlapOf, type Extent, type Piece } from "../piece";

/** What the lines above and below say about a gap in a line. */
export type Survey = {
  /** Lines that start where the gap ends, as at a column's left margin. */
  starts: number;
  /** Lines that end where the gap starts. */
  ends: number;
  /** In how many of the two directions the very next line runs across it. */
  crossings: number;
};

/** How far up and down to look, in sizes. */
const LOOK = 6;

/** Looks along a gap in a piece's line, up and down, until a word closes it. */
export const surveyGap = (
  gap: Extent,
  piece: Piece,
  { within }: Neighbours,
): Survey => {
  const slack = piece.size / 2;
  const survey = { starts: 0, ends: 0, crossings: 0 };
  for (const lines of [
    within(piece, -LOOK, -0.5).reverse(),
    within(piece, 0.5, LOOK),
  ]) {
    let [hasEdges, isCrossed] = [false, false];
    for (const line of lines) {
      if (overlapOf(line, gap) < -slack) continue;
      if (
        line.left < gap.left + slack / 2 &&
        line.right > gap.right - slack / 2
      ) {
        isCrossed ||=
          Math.abs(line.y - piece.y) < FARTHEST_NEXT_LINE * piece.size;
        // A run that bridges the same gap has white there, and closes nothing.
        if (line.spans.some((span) => overlapOf(span, gap) > lengthOf(gap) / 2))
          break;
        continue;
      }
      const starts = Math.abs(line.left - gap.right) < slack;
      const ends = Math.abs(line.right - gap.left) < slack;
      survey.starts += Number(starts);
      survey.ends += Number(ends);
      hasEdges ||= starts || ends;
    }
    if (isCrossed && !hasEdges) survey.crossings++;
  }
  return survey;
};
