import fc from "fast-check";
import omit from "lodash/omit.js";
import { notices } from "../../server/tests/support/scripts";
import { drawFrames, type Frame } from "./frames";
import { magazine } from "./magazine";
import ownSentences from "./sentences.json";

const segmenter = new Intl.Segmenter("en", { granularity: "sentence" });
const sentencesOf = (lines: string[]) =>
  Array.from(segmenter.segment(lines.join(" ")), ({ segment }) =>
    segment.trim(),
  );

/** By Tesseract's code, less Tamil, which has no data. "names" is English with foreign names, and "mixed" is Russian with Latin words. */
export const sentences: Record<string, string[]> = {
  ...Object.fromEntries(
    Object.entries(omit(notices, "tam")).map(([code, lines]) => [
      code,
      sentencesOf(lines),
    ]),
  ),
  ...ownSentences,
};

export type Content = {
  truth: string;
  /** Set if it can be drawn in this font only. */
  font?: string;
  draw: (font: string) => Promise<Buffer>;
};

const ITEMS =
  `Rent Postage Freight Insurance Timber Diesel Wages Printing Repairs
  Cleaning Storage Interest Refund Deposit Licence Travel`.split(/\s+/);

const amount = fc
  .integer({ min: -300_000, max: 2_000_000 })
  .map((cents) =>
    (cents / 100).toLocaleString("en", { minimumFractionDigits: 2 }),
  );

const paragraph = (language: string) => {
  const length = Math.min(7, sentences[language].length);
  return fc.shuffledSubarray(sentences[language], {
    minLength: length,
    maxLength: length,
  });
};

const inOrder = (frames: Frame[]): Content => ({
  draw: (font) => drawFrames(frames, font),
  truth: frames.flatMap(({ lines }) => lines).join("\n"),
});

const table = (amountCount: number, pitch: number) =>
  fc
    .array(
      fc.tuple(
        fc.constantFrom(...ITEMS),
        ...Array.from({ length: amountCount }, () => amount),
      ),
      { minLength: 10, maxLength: 10 },
    )
    .map((rows): Content => ({
      truth: rows.map((row) => row.join(" ")).join("\n"),
      draw: (font) =>
        drawFrames(
          rows.flatMap((row, down) =>
            row.map((cell, across) => ({
              lines: [cell],
              left: across * pitch,
              top: down * 1.7,
              width: pitch,
              align: across > 0 ? "right" : undefined,
            })),
          ),
          font,
        ),
    }));

export const layouts = {
  letter: (language: string) =>
    paragraph(language).map((text) =>
      inOrder([{ lines: [text.join(" ")], left: 0, top: 0, width: 34 }]),
    ),
  list: (language: string) =>
    paragraph(language).map((lines) =>
      inOrder([{ lines, left: 0, top: 0, width: 48 }]),
    ),
  columns: (language: string) =>
    fc.tuple(paragraph(language), paragraph(language)).map((texts) =>
      inOrder(
        texts.map((text, column) => ({
          lines: [text.join(" ")],
          left: column * 22,
          top: 0,
          width: 20,
        })),
      ),
    ),
  table: () => table(4, 8),
  magazine: () => fc.nat().map(magazine),
  receipt: () => table(1, 10),
} satisfies Record<string, (language: string) => fc.Arbitrary<Content>>;
