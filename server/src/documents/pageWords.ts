import {
  keepWords,
  prevailingRotation,
  searchByPlace,
} from "@right-click/common/page/runs";
import type { PageInk, Rule } from "@right-click/common/page/ink";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Quad, Rotation, TextRun } from "@right-click/common/page/words";
import { mergeText } from "@right-click/common/page/mergeText";
import {
  applyToPoint,
  applyToPoints,
  type Matrix,
} from "transformation-matrix";
import { rectAround, shareWithin } from "@/documents/rect";
import type { Size, SourcePage } from "@/documents/source";

export const transformRuns = (runs: TextRun[], matrix: Matrix): TextRun[] =>
  runs.map((run) => ({
    ...run,
    words: run.words.map((word) => ({
      ...word,
      box: applyToPoints(matrix, word.box) as Quad,
    })),
  }));

/** In pixels. */
const EDGE_WIDTH = 4;

/** Where a picture ends, its paper may darken into a line that the page does not have. */
const isEdge = ({ from, to }: Rule, { width, height }: Size) =>
  [width, height].some((length, axis) =>
    [0, length].some((edge) =>
      [from, to].every((end) => Math.abs(end[axis] - edge) < EDGE_WIDTH),
    ),
  );

/** Adds the ink that was seen in a page's picture to what its own paths gave. */
export const withInk = (
  page: SourcePage,
  seen: PageInk,
  toPage: Matrix,
): SourcePage => {
  const { rules = [], fills = [], pictures = [] } = page.ink ?? {};
  const place = (quad: Quad) => applyToPoints(toPage, quad) as Quad;
  const isNew = (quad: Quad) =>
    pictures.every(
      (known) => shareWithin(rectAround(quad), rectAround(known)) < 0.5,
    );
  const seenRules = seen.rules
    .filter((rule) => !page.picture || !isEdge(rule, page.picture.raster))
    .map(({ from, to, thickness }) => ({
      from: applyToPoint(toPage, from),
      to: applyToPoint(toPage, to),
      thickness: thickness * Math.hypot(toPage.a, toPage.b),
    }));
  const ink = {
    rules: [...rules, ...seenRules],
    fills: [...fills, ...seen.fills.map(place)],
    pictures: [...pictures, ...seen.pictures.map(place).filter(isNew)],
    unread: seen.unread.map(place),
  };
  return { ...page, ink };
};

/** Puts a page's own text together with the runs that OCR found on it. */
export const toPageWords = (
  { width, height, layer, ink }: SourcePage,
  read: TextRun[],
  rotation?: Rotation,
): PageWords => {
  const runs = layer ? mergeText(layer, read) : read;
  // The page's own text may hold what its picture does not give away.
  const ownAt = searchByPlace(
    ink?.unread.length
      ? keepWords(runs, (word) => word.isFromTextLayer === true)
      : [],
  );
  return {
    width,
    height,
    runs,
    ink: ink && {
      ...ink,
      unread: ink.unread.filter((box) => ownAt({ box }).length === 0),
    },
    rotation: rotation ?? prevailingRotation(runs),
  };
};
