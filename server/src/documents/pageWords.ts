import { prevailingRotation } from "@right-click/common/page/runs";
import type { PageInk } from "@right-click/common/page/ink";
import type {
  PageWords,
  Quad,
  Rotation,
  TextRun,
} from "@right-click/common/page/words";
import { mergeText } from "@right-click/common/page/mergeText";
import {
  applyToPoint,
  applyToPoints,
  type Matrix,
} from "transformation-matrix";
import { rectAround, shareWithin } from "@/documents/rect";
import type { SourcePage } from "@/documents/source";

export const transformRuns = (runs: TextRun[], matrix: Matrix): TextRun[] =>
  runs.map((run) => ({
    ...run,
    words: run.words.map((word) => ({
      ...word,
      box: applyToPoints(matrix, word.box) as Quad,
    })),
  }));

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
  const seenRules = seen.rules.map(({ from, to, thickness }) => ({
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
  return {
    width,
    height,
    runs,
    ink,
    rotation: rotation ?? prevailingRotation(runs),
  };
};
