import {
  PDFDict,
  PDFHexString,
  PDFName,
  type PDFDocument,
  type PDFPage,
} from "@cantoo/pdf-lib";

import {
  angleOf,
  between,
  distance,
  enclose,
  heightOf,
} from "../../page/geometry";
import { isRightToLeft } from "../../page/scripts";
import type { Point, Quad, Word } from "../../page/words";
import { contentsOf } from "./contentStreams";
import { addGlyphlessFont, GLYPH, type GlyphlessFont } from "./glyphlessFont";
import { toPageSpace, type Size } from "./pageSpace";

type PlacedWord = Pick<Word, "text" | "box" | "isJoinedToPrevious">;
export type PlacedLine = { words: PlacedWord[] };

/** Viewers find words by the gaps between them, so leave one, in ems. */
const LEAST_SPACE = 0.2;
/** A line this much taller than its tallest word is bent, not just uneven. */
const BENT = 1.3;
/** What a word may climb, in points, and still count as level. */
const LEVEL_RISE = 0.4;
const LEFT_TO_RIGHT_PART = /[\d٠-٩۰-۹a-z]+(?:[.,:/-][\d٠-٩۰-۹a-z]+)*|[^]/giu;

/** PDF holds right-to-left text as it is seen, and viewers turn it back. */
const charactersAsSeen = (text: string): string[] => [
  ...(isRightToLeft(text)
    ? (text.match(LEFT_TO_RIGHT_PART) ?? []).reverse().join("")
    : text),
];

/**
 * Gives the words of a straight line one baseline and one size, without which
 * viewers cut the line into pieces.
 */
const evenOut = (words: PlacedWord[]): PlacedWord[] => {
  const boxes = words.map((word) => word.box);
  const line = enclose(boxes, angleOf(boxes[0]));
  if (heightOf(line) > BENT * Math.max(...boxes.map(heightOf))) return words;
  const [start, end] = line;
  const shareOf = ([x, y]: Point) =>
    ((x - start[0]) * (end[0] - start[0]) +
      (y - start[1]) * (end[1] - start[1])) /
    distance(start, end) ** 2;
  return words.map((word) => {
    const [from, to] = [shareOf(word.box[0]), shareOf(word.box[1])];
    const box: Quad = [
      between(start, end, from),
      between(start, end, to),
      between(line[3], line[2], to),
      between(line[3], line[2], from),
    ];
    return { ...word, box };
  });
};

const format = (numbers: number[], decimals: number) =>
  numbers.map((number) => +number.toFixed(decimals)).join(" ");

/** Poppler cuts a word that climbs, unless it is told the word's text. */
const keepWhole = (operators: string, characters: string[]) => {
  const text = PDFHexString.fromText(characters.join(""));
  return `/Span <</ActualText ${text}>> BDC ${operators} EMC`;
};

/** Stretches each word over its box. The words run from left to right. */
const writeLine = (
  words: PlacedWord[],
  place: (point: Point) => Point,
  font: GlyphlessFont,
  fontName: PDFName,
): string[] => {
  const baselines = words.map(({ box }) => ({
    start: place(between(box[0], box[3], GLYPH.ascent)),
    end: place(between(box[1], box[2], GLYPH.ascent)),
    size: distance(place(box[0]), place(box[3])),
  }));
  return baselines.flatMap(({ start, end, size }, index) => {
    const length = distance(start, end);
    if (!(length > 0 && size > 0)) return [];
    const [cos, sin] = [0, 1].map((axis) => (end[axis] - start[axis]) / length);
    const next = baselines.at(index + 1);
    const isJoined = words.at(index + 1)?.isJoinedToPrevious;
    const room =
      next && !isJoined
        ? distance(start, next.start) - LEAST_SPACE * size
        : length;
    const width = Math.max(length / 2, Math.min(length, room));
    const characters = charactersAsSeen(words[index].text);
    const stretch = (100 * width) / (characters.length * GLYPH.width * size);
    const operators = [
      `${fontName} ${format([size], 2)} Tf ${format([stretch], stretch < 50 ? 2 : 0)} Tz`,
      `${format([cos, sin, -sin, cos], 5)} ${format(start, 2)} Tm`,
      `${font.encode(characters)} Tj`,
    ].join(" ");
    const rise = Math.min(Math.abs(cos), Math.abs(sin)) * length;
    const word =
      rise > LEVEL_RISE ? keepWhole(operators, characters) : operators;
    return isJoined ? word : `${word} ${font.encode([" "])} Tj`;
  });
};

const fromLeftToRight = (words: PlacedWord[]) => {
  const angle = angleOf(words[0].box);
  const along = ({ box: [[x, y]] }: PlacedWord) =>
    x * Math.cos(angle) + y * Math.sin(angle);
  return [...words].sort((a, b) => along(a) - along(b));
};

/** Resources may be shared between pages, so the page gets its own copy. */
const addFontTo = ({ node }: PDFPage, font: GlyphlessFont): PDFName => {
  const resources = node.Resources()?.clone() ?? node.context.obj({});
  const fonts =
    resources.lookupMaybe(PDFName.Font, PDFDict)?.clone() ??
    node.context.obj({});
  const name = fonts.uniqueKey("Invisible");
  fonts.set(name, font.ref);
  resources.set(PDFName.Font, fonts);
  node.set(PDFName.Resources, resources);
  return name;
};

/**
 * Makes a function that lays words on a page of the document as text that can
 * be found and copied but is not drawn. Their boxes lie on the page as a viewer
 * shows it at `size`, y down.
 */
export const createTextWriter = ({ context }: PDFDocument) => {
  let font: GlyphlessFont | undefined;
  return (page: PDFPage, size: Size, lines: PlacedLine[]): void => {
    const written = lines
      .map((line) => line.words.filter((word) => word.text))
      .filter((words) => words.length);
    if (!written.length) return;
    const pageFont = (font ??= addGlyphlessFont(context));
    const [name, place] = [addFontTo(page, pageFont), toPageSpace(page, size)];
    const operators = written.flatMap((words) =>
      writeLine(evenOut(fromLeftToRight(words)), place, pageFont, name),
    );
    pageFont.flush();
    const layer = context.flateStream(
      ["q BT 3 Tr", ...operators, "ET Q\n"].join("\n"),
    );
    // First, so that no state that the page's own content leaves can move it.
    const contents = [context.register(layer), ...contentsOf(page)];
    page.node.set(PDFName.Contents, context.obj(contents));
  };
};
