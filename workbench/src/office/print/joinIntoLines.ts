import type { PlacedLine } from "@right-click/common/export/pdf/invisibleText";
import { angleOf, heightOf } from "@right-click/common/page/geometry";
import type { Quad } from "@right-click/common/page/words";

/** A word, part of one, or white space, as one call drew it. */
export type Piece = { text: string; box: Quad };

/** In heights of the text: a narrower gap is kerning, a wider one a column. */
const [TOUCHING, SAME_LINE] = [0.1, 1.5];

const isSpace = ({ text }: Piece) => text.trim() === "";

/** How far `next` starts from the end of `last`, along and across the line. */
const gapBetween = (last: Quad, next: Quad) => {
  const angle = angleOf(last);
  const [x, y] = [0, 1].map(
    (axis) => (next[3][axis] - last[2][axis]) / heightOf(last),
  );
  return {
    along: x * Math.cos(angle) + y * Math.sin(angle),
    across: y * Math.cos(angle) - x * Math.sin(angle),
  };
};

/** Renderers draw a word in parts where its style or its spacing changes. */
export const joinIntoLines = (pieces: Piece[]) => {
  const lines: PlacedLine[] = [];
  for (const [index, piece] of pieces.entries()) {
    if (isSpace(piece)) continue;
    const words = lines.at(-1)?.words ?? [];
    const last = words.at(-1);
    const gap = last && gapBetween(last.box, piece.box);
    const isOnLine =
      gap &&
      Math.abs(gap.across) < 0.5 &&
      gap.along > -0.5 &&
      gap.along < SAME_LINE;
    if (!isOnLine) {
      lines.push({ words: [{ ...piece }] });
    } else if (isSpace(pieces[index - 1]) || gap.along > TOUCHING) {
      words.push({ ...piece });
    } else {
      last.text += piece.text;
      last.box = [last.box[0], piece.box[1], piece.box[2], last.box[3]];
    }
  }
  return lines;
};
