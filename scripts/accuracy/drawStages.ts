import escape from "lodash/escape.js";
import sharp from "sharp";
import { applyToPoints, identity, toSVG } from "transformation-matrix";
import { heightOf } from "../../common/src/page/geometry";
import { wordsOf } from "../../common/src/page/contents";
import type { Point, Quad } from "../../common/src/page/words";
import { crossSectionAt } from "@/ocr/ribbon";
import type { Trace } from "./trace";

/** In pixels: the least that the longer side of a drawing has. */
const MIN_SIDE = 2000;

const outline = (points: Point[], colour: string) =>
  `<polygon points="${points.join(" ")}" stroke="${colour}" fill="${colour}" fill-opacity="0.12"/>`;

const label = ([[x, y]]: Quad, text: string, size: number) =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="blue">${escape(text)}</text>`;

/** Each stage as SVG shapes, in the page's units. */
const stages: Record<string, (trace: Trace) => string[]> = {
  ink: ({ words }) => {
    if (!words?.ink) return [];
    const { rules, fills, pictures, unread } = words.ink;
    return [
      ...rules.map(({ from, to }) => outline([from, to], "blue")),
      ...fills.map((box) => outline(box, "orange")),
      ...pictures.map((box) => outline(box, "green")),
      ...unread.map((box) => outline(box, "red")),
    ];
  },
  lines: ({ lines = [], picture }) =>
    lines.map((line) => {
      const sections = line.spine.map((_, step) =>
        crossSectionAt(line, step / (line.spine.length - 1)),
      );
      const edge = [
        ...sections.map(([top]) => top),
        ...sections.map(([, bottom]) => bottom).reverse(),
      ];
      return outline(
        applyToPoints(picture?.toPage ?? identity(), edge),
        "purple",
      );
    }),
  words: ({ layout }) =>
    wordsOf(layout).flatMap(({ box, text, confidence }) => [
      outline(box, `hsl(${120 * confidence ** 2}, 100%, 35%)`),
      label(box, text, heightOf(box) / 2),
    ]),
  blocks: ({ layout }) =>
    layout.blocks.flatMap(({ box, type }, index) => [
      outline(box, "teal"),
      label(box, `${index + 1} ${type}`, layout.width / 70),
    ]),
};

const backdropOf = async ({ picture }: Trace) => {
  if (!picture) return "";
  const { data, ...raw } = picture.raster;
  const jpeg = await sharp(data, { raw }).jpeg().toBuffer();
  return `<image width="${raw.width}" height="${raw.height}" transform="${toSVG(picture.toPage)}" opacity="0.6" href="data:image/jpeg;base64,${jpeg.toString("base64")}"/>`;
};

/** Writes `<stem>-ink.png`, and likewise the lines, words and blocks. */
export const drawStages = async (trace: Trace, stem: string) => {
  const { width, height } = trace.layout;
  const scale = Math.max(1, MIN_SIDE / Math.max(width, height));
  const backdrop = await backdropOf(trace);
  for (const [stage, shapesOf] of Object.entries(stages)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}" stroke-width="${1.5 / scale}">${backdrop}${shapesOf(trace).join("")}</svg>`;
    await sharp(Buffer.from(svg), { unlimited: true })
      .flatten({ background: "white" })
      .toFile(`${stem}-${stage}.png`);
  }
};
