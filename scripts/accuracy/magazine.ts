import escape from "lodash/escape.js";
import sharp from "sharp";
import { heightOf } from "../../common/src/page/geometry";
import { wordsIn } from "../../common/src/page/runs";
import { magazinePage } from "../../common/tests/support/magazine";
import type { Content } from "./content";

/** Pixels to a unit of the page. Its words are placed for type as narrow as this font's. */
const SCALE = 3;
const FONT = "Liberation Serif";

/** Several articles on a page, with headlines, rules and pictures. */
export const magazine = (seed: number): Content => {
  const { page } = magazinePage(seed);
  const words = wordsIn(page.runs);
  const shapes = [
    ...words.map(({ text, box }) => {
      const [[left, top], size] = [box[0], heightOf(box)];
      return `<text x="${left}" y="${top + 0.8 * size}" font-size="${0.9 * size}">${escape(text)}</text>`;
    }),
    ...(page.ink?.rules ?? []).map(
      ({ from, to }) =>
        `<path d="M${from}L${to}" stroke="black" stroke-width="0.6"/>`,
    ),
    ...(page.ink?.pictures ?? []).map(
      (box) => `<polygon points="${box.join(" ")}" fill="grey"/>`,
    ),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${page.width}" height="${page.height}" font-family="${FONT}">${shapes.join("")}</svg>`;
  return {
    truth: words.map(({ text }) => text).join(" "),
    font: FONT,
    draw: () =>
      sharp(Buffer.from(svg), { density: 72 * SCALE })
        .flatten({ background: "white" })
        .png()
        .toBuffer(),
  };
};
