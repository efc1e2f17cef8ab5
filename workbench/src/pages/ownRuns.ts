import { distance, heightOf } from "@right-click/common/page/geometry";
import type { Point, Quad, TextRun } from "@right-click/common/page/words";
import type { PageViewport } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { TextItem } from "pdfjs-dist/types/src/display/api";

import { createPen } from "../image/canvas";

/** The share of a font's size that hangs below the baseline. */
const DESCENT = 0.2;
/** Gaps, in heights of the text, below which pieces are one word, and one run. */
const GAP = { inWord: 0.12, inRun: 0.9 };

/** pdf.js places whole strings, so their words are spaced as a common font would. */
const wordsOf = (
  { str, dir, transform, width, height }: TextItem,
  viewport: PageViewport,
  measure: (text: string) => number,
) => {
  const [a, b, c, d, x, y] = transform as number[];
  const isVertical = dir === "ttb";
  const [along, up] = isVertical
    ? [
        [-c, -d],
        [a, b],
      ]
    : [
        [a, b],
        [c, d],
      ];
  const reach =
    (isVertical ? height : width) / Math.hypot(...along) / measure(str);
  const below = isVertical ? -0.5 : -DESCENT;
  const at = (advance: number, rise: number) =>
    viewport.convertToViewportPoint(
      x + along[0] * reach * advance + up[0] * rise,
      y + along[1] * reach * advance + up[1] * rise,
    ) as Point;
  return [...str.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const before =
      dir === "rtl" ? str.slice(index + text.length) : str.slice(0, index);
    const start = measure(before);
    const end = start + measure(text);
    const box: Quad = [
      at(start, below + 1),
      at(end, below + 1),
      at(end, below),
      at(start, below),
    ];
    return { text, box };
  });
};

/** A page's strings as runs of words, in the viewport's units. */
export const toRuns = (
  items: (TextItem & { isInvisible?: boolean })[],
  viewport: PageViewport,
) => {
  const pen = createPen({ width: 1, height: 1 });
  const measure = (text: string) => pen.measureText(text).width;
  const runs: TextRun[] = [];
  let followsSpace = true;
  for (const item of items) {
    const words = wordsOf(item, viewport, measure)
      .filter(({ box }) => heightOf(box) > 0)
      .map((word) => ({
        ...word,
        confidence: 1,
        isFromTextLayer: true,
        isInvisible: item.isInvisible,
      }));
    const mayJoin = !followsSpace && /^\S/.test(item.str);
    followsSpace = item.hasEOL || !/\S$/.test(item.str);
    if (words.length === 0) continue;

    const run = runs.at(-1)?.words ?? [];
    const last = run.at(-1);
    const [{ text, box }] = words;
    const gap = last ? distance(last.box[2], box[3]) / heightOf(box) : Infinity;
    if (last && mayJoin && gap < GAP.inWord) {
      last.text += text;
      last.box = [last.box[0], box[1], box[2], last.box[3]];
      words.shift();
    }
    if (gap < GAP.inRun) run.push(...words);
    else runs.push({ words, isVertical: item.dir === "ttb" });
  }
  return runs;
};
