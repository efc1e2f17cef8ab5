import { quantile, sum } from "@right-click/common/layout/lists";
import { type Box, heightOf, type Mark, middleOf, widthOf } from "@/ink/marks";

/** Marks that follow one another. `top`, `bottom` and `slope` are those of its right end. */
type Chain = Box & { marks: Mark[]; slope: number };

/** In heights of the text: wider than a space, narrower than most gutters. */
const MAX_GAP = 1.8;
const MAX_HEIGHT_RATIO = 2.6;
/** The share of the lower one's height that a mark and its line must have in common. */
const LEAST_OVERLAP = 0.5;
/** A letter's least height and area in pixels, how thin it can be, and the least of its box that it fills. */
const LETTER = { height: 4, area: 6, aspect: 20, fill: 0.08 };
/** The last few marks say where a line is heading, so a bent one is followed. */
const MEMORY = 6;
/** Letters of unequal height suggest a slope of about this much on a level line. */
const SLOPE_NOISE = 0.08;
/** Which of those marks' tops and bottoms, as quantiles, are the line's. */
const EDGES = { top: 0.3, bottom: 0.6 };

const centreOf = ({ left, right }: Box) => (left + right) / 2;

/** From the earlier half of some marks to the later half. */
const slopeOf = (marks: Mark[]) => {
  const half = Math.floor(marks.length / 2);
  if (half < 2) return 0;
  const advance = (valueOf: (mark: Mark) => number) =>
    sum(marks.slice(-half), valueOf) - sum(marks.slice(0, half), valueOf);
  const slope = advance(middleOf) / advance(centreOf);
  const isSteep =
    Math.abs(slope) > (SLOPE_NOISE * MEMORY) / half && Math.abs(slope) < 1;
  return isSteep ? slope : 0;
};

const fitOf = (chain: Chain, mark: Mark) => {
  const drop = chain.slope * (centreOf(mark) - chain.right);
  const shared =
    Math.min(chain.bottom + drop, mark.bottom) -
    Math.max(chain.top + drop, mark.top);
  if (shared <= 0) return 0;
  const low = Math.min(heightOf(chain), heightOf(mark));
  const high = Math.max(heightOf(chain), heightOf(mark));
  const gap = (mark.left - chain.right) / high;
  if (
    shared < LEAST_OVERLAP * low ||
    high > MAX_HEIGHT_RATIO * low ||
    gap > MAX_GAP
  )
    return 0;
  return (
    shared / high +
    Math.min(chain.marks.length, MEMORY) / (2 * MEMORY) +
    (MAX_GAP - Math.max(0, gap)) / 4
  );
};

const append = (chain: Chain, mark: Mark) => {
  chain.marks.push(mark);
  const recent = chain.marks.slice(-MEMORY);
  chain.right = Math.max(chain.right, mark.right);
  chain.slope = slopeOf(chain.marks.slice(-2 * MEMORY));
  const dropOf = (mark: Mark) => chain.slope * (chain.right - centreOf(mark));
  chain.top = quantile(
    recent.map((mark) => mark.top + dropOf(mark)),
    EDGES.top,
  );
  chain.bottom = quantile(
    recent.map((mark) => mark.bottom + dropOf(mark)),
    EDGES.bottom,
  );
};

/** Sweeps from left to right, and adds each mark to the line that it best continues. */
export const chainMarks = (marks: Mark[]): Mark[][] => {
  const chains: Chain[] = [];
  let open: Chain[] = [];
  marks
    .toSorted((a, b) => a.left - b.left)
    .forEach((mark, index) => {
      if (index % 64 === 0)
        open = open.filter(
          (chain) =>
            mark.left - chain.right <
            MAX_GAP * MAX_HEIGHT_RATIO * heightOf(chain),
        );
      let best: Chain | undefined;
      let bestFit = 0;
      for (const chain of open) {
        const fit = fitOf(chain, mark);
        if (fit > bestFit) [best, bestFit] = [chain, fit];
      }
      if (best) return append(best, mark);
      const chain = { ...mark, marks: [mark], slope: 0 };
      chains.push(chain);
      open.push(chain);
    });
  return chains.map((chain) => chain.marks);
};

/** Whether a mark could be a letter or a word, and not a speck, a rule or a frame. */
export const isLetterLike = (mark: Mark) => {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  return (
    height >= LETTER.height &&
    mark.area >= LETTER.area &&
    width < LETTER.aspect * height &&
    height < LETTER.aspect * width &&
    mark.area > LETTER.fill * width * height
  );
};
