import fc from "fast-check";
import { notices } from "../../server/tests/support/scripts";
import ownSentences from "./sentences.json";

const segmenter = new Intl.Segmenter("en", { granularity: "sentence" });
const sentencesOf = (lines: string[]) =>
  Array.from(segmenter.segment(lines.join(" ")), ({ segment }) =>
    segment.trim(),
  );

/** By Tesseract's code. "names" is English with foreign names, and "mixed" is Russian with Latin words. */
export const sentences: Record<string, string[]> = {
  ...Object.fromEntries(
    Object.entries(notices).map(([code, lines]) => [code, sentencesOf(lines)]),
  ),
  ...ownSentences,
};

/** Text to set at `left` and `top`, all in heights of the type. Each item of `lines` starts a line. */
export type Frame = {
  lines: string[];
  left: number;
  top: number;
  width: number;
  align?: "right";
};

export type Content = { frames: Frame[]; truth: string };

const ITEMS =
  `Rent Postage Freight Insurance Timber Diesel Wages Printing Repairs
  Cleaning Storage Interest Refund Deposit Licence Travel`.split(/\s+/);

const amount = fc
  .integer({ min: -300_000, max: 2_000_000 })
  .map((cents) =>
    (cents / 100).toLocaleString("en", { minimumFractionDigits: 2 }),
  );

const paragraph = (language: string) =>
  fc.shuffledSubarray(sentences[language], {
    minLength: Math.min(7, sentences[language].length),
    maxLength: Math.min(7, sentences[language].length),
  });

const inOrder = (frames: Frame[]): Content => ({
  frames,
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
      frames: rows.flatMap((row, down) =>
        row.map((cell, across) => ({
          lines: [cell],
          left: across * pitch,
          top: down * 1.7,
          width: pitch,
          align: across > 0 ? "right" : undefined,
        })),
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
  receipt: () => table(1, 10),
} satisfies Record<string, (language: string) => fc.Arbitrary<Content>>;
