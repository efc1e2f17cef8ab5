import type { Size } from "../../image/geometry";
import {
  type Band,
  type Bands,
  POINTS_PER_PIXEL,
  total,
  within,
} from "./bands";
import type { AxisSetup, PageSetup } from "./pageSetup";

/** Rows or columns that follow one another, and the pixels that they take. */
export type Span = { first: number; last: number; size: number };

/** The rows or columns of a page: its own, and the titles that come before. */
export type Strip = { titles?: Span; body: Span };

/** Shrunk any further unasked, a sheet could not be read. */
const LEAST_CHOSEN_ZOOM = 0.5;
/** Excel's own limit, and its step. */
const [LEAST_ZOOM, ZOOM_STEP] = [0.1, 0.01];

export const sizeOf = ({ titles, body }: Strip) =>
  (titles?.size ?? 0) + body.size;

export const roomOf = (side: number, { margins }: AxisSetup) =>
  side - margins[0] - margins[1];

const titlesOf = (all: Band[], { titles }: AxisSetup): Span | undefined => {
  if (!titles) return undefined;
  const size = total(within(all, titles.first, titles.last));
  return size > 0 ? { ...titles, size } : undefined;
};

const split = (
  bands: Band[],
  room: number,
  breaks: number[],
  titles?: Span,
) => {
  const strips: Strip[] = [];
  // Titles that took most of a page would leave no room for the rest.
  const repeated = titles && titles.size < room / 2 ? titles : undefined;
  for (const { index, size } of bands) {
    const strip = strips.at(-1);
    const goesOn =
      strip &&
      sizeOf(strip) + size <= room &&
      !breaks.some((after) => after >= strip.body.last && after < index);
    if (goesOn) {
      strip.body.last = index;
      strip.body.size += size;
    } else {
      strips.push({
        titles: repeated && index > repeated.last ? repeated : undefined,
        body: { first: index, last: index, size },
      });
    }
  }
  return strips;
};

export const turn = ({ width, height }: Size) => ({
  width: height,
  height: width,
});

/** A wide sheet that has no setup of its own is turned and shrunk. */
const choosePaper = (setup: PageSetup, columns: Band[]) => {
  const { paper, zoom, isLandscape, isUnset } = setup;
  if (!isUnset) return { paper: isLandscape ? turn(paper) : paper, zoom };
  const shareOn = (side: number) =>
    roomOf(side, setup.columns) / (total(columns) * POINTS_PER_PIXEL + 1);
  if (shareOn(paper.width) >= 1) return { paper, zoom };
  return {
    paper: turn(paper),
    zoom: Math.min(1, Math.max(LEAST_CHOSEN_ZOOM, shareOn(paper.height))),
  };
};

/** Cuts some of a sheet's rows and columns into pages, between cells. */
export const paginateSheet = (setup: PageSetup, printed: Bands, all: Bands) => {
  const { paper, zoom: wanted } = choosePaper(setup, printed.columns);

  const cut = (axis: keyof Bands, side: number, zoom: number) => {
    const { fit, breaks } = setup[axis];
    const room = roomOf(side, setup[axis]) / (zoom * POINTS_PER_PIXEL);
    const titles = titlesOf(all[axis], setup[axis]);
    const kept = fit < Infinity ? [] : breaks;
    const strips = split(printed[axis], room, kept, titles);
    // A cell larger than the page would be cut off, so the sheet shrinks.
    const fits =
      strips.length <= fit && strips.every((strip) => sizeOf(strip) <= room);
    return { strips, fits };
  };

  for (let zoom = wanted; ; zoom -= ZOOM_STEP) {
    const down = cut("rows", paper.height, zoom);
    const across = cut("columns", paper.width, zoom);
    if (!(down.fits && across.fits) && zoom > LEAST_ZOOM) continue;
    const parts = setup.isAcrossFirst
      ? down.strips.flatMap((rows) =>
          across.strips.map((columns) => ({ rows, columns })),
        )
      : across.strips.flatMap((columns) =>
          down.strips.map((rows) => ({ rows, columns })),
        );
    return { paper, zoom, parts };
  }
};
