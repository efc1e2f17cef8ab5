import { quantile, sum } from "@right-click/common/layout/lists";
import type { Plane } from "@/ink/inkMask";
import type { Entry, Ledger } from "@/ink/ledger";
import { heightOf, type Mark } from "@/ink/marks";

/** Times the weight of the body text's strokes. Next to a bold word, half the excess will do. */
const BOLD = 1.27;
/** Fewer letters than this are too few to weigh on their own. */
const FEWEST_LETTERS = 3;
/** In units: up to this height, a word is of the body's size. */
const BODY_HEIGHT = 1.2;

/** Half the length of a mark's outline, which is about the length of its strokes. */
const strokeLengthOf = (
  { data, width }: Plane,
  { left, right, top, bottom }: Mark,
) => {
  let edges = 0;
  for (let y = top; y < bottom; y++)
    for (let at = y * width + left, end = y * width + right; at < end; at++)
      if (data[at] === 1)
        edges += 2 - (data[at - 1] & 1) - (data[at - width] & 1);
  return edges;
};

/** Sets `isBold` on the words whose strokes are heavy for their size. */
export const markBold = (ledger: Ledger) => {
  const { mask, unit } = ledger;
  const weigh = (entry: Entry) =>
    sum(entry.marks, ({ area }) => area) /
      sum(entry.marks, (mark) => strokeLengthOf(mask, mark)) /
      (entry.isLevel
        ? Math.max(1, heightOf(entry) / unit / BODY_HEIGHT) ** 0.8
        : 1) || 0;
  const lines = ledger
    .lines()
    .map((line) =>
      line.map((entry) => ({ word: entry.word, weight: weigh(entry) })),
    );
  const isLong = ({ word }: { word: Entry["word"] }) =>
    (word.text.match(/[\p{L}\p{N}]/gu)?.length ?? 0) >= FEWEST_LETTERS;
  const weights = lines
    .flat()
    .filter(isLong)
    .map(({ weight }) => weight)
    .filter(Boolean);
  const [light, body] = [0.1, 0.4].map((share) => quantile(weights, share));
  if (!body) return;
  // Where blur or uneven ink spreads the weights, bold has to stand out further.
  const excess = Math.max((BOLD - 1) * body, 3.5 * (body - light));
  for (const line of lines) {
    const isHeavy = line.map(
      (item) => isLong(item) && item.weight > body + excess,
    );
    line.forEach(({ word, weight }, i) => {
      if (
        isHeavy[i] ||
        ((isHeavy[i - 1] || isHeavy[i + 1]) && weight > body + excess / 2)
      )
        word.isBold = true;
    });
  }
};
