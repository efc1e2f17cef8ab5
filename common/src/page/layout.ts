import * as z from "zod";

import { quadSchema, rotationSchema, wordSchema } from "./words";

/** Only words hold text, so a corrected word changes every export. */
export const lineSchema = z.object({
  box: quadSchema,
  confidence: z.number().min(0).max(1),
  words: z.array(wordSchema),
  endsInBrokenWord: z
    .boolean()
    .optional()
    .describe("Its last hyphen is there only because the line was full."),
  endsInBrokenAddress: z
    .boolean()
    .optional()
    .describe("A web address goes on in the next line, with no space."),
  indent: z
    .int()
    .positive()
    .optional()
    .describe("The spaces before a line of code."),
});

const spanSchema = z.int().min(2).optional();

/** An empty cell has no lines, and nor has a place that a merged cell covers. */
export const cellSchema = z.object({
  lines: z.array(lineSchema),
  rowSpan: spanSchema,
  colSpan: spanSchema,
});

const textShape = {
  box: quadSchema,
  lines: z.array(lineSchema),
  role: z
    .enum(["runningHead", "caption", "footnote", "code"])
    .optional()
    .describe("Set apart from the prose. Feet and page numbers are heads too."),
};

export const tableSchema = z.object({
  type: z.literal("table"),
  box: quadSchema,
  rows: z.array(z.array(cellSchema)).describe("All of the same length."),
  headerRows: z
    .int()
    .nonnegative()
    .optional()
    .describe("How many of the first rows are headings."),
});

export const blockSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("paragraph"),
    ...textShape,
    continuesParagraph: z
      .boolean()
      .optional()
      .describe(
        "It is the rest of the paragraph before the footnotes above it.",
      ),
  }),
  z.object({
    type: z.literal("heading"),
    level: z.literal([1, 2, 3]),
    ...textShape,
  }),
  z
    .object({ type: z.literal("listItem"), ...textShape })
    .describe("Its text starts with its bullet or number."),
  tableSchema,
]);

export const pageLayoutSchema = z.object({
  number: z.int().positive().describe("Its place in the source, from 1."),
  width: z.number(),
  height: z.number(),
  rotation: rotationSchema,
  blocks: z.array(blockSchema).describe("In reading order."),
  pictures: z
    .array(z.object({ box: quadSchema, beforeBlock: z.int().nonnegative() }))
    .optional()
    .describe("Each with the index of the block that follows it."),
  unreadRegions: z
    .array(quadSchema)
    .optional()
    .describe("Print that could not be read."),
  failure: z
    .object({ code: z.string(), message: z.string() })
    .optional()
    .describe("Why the page could not be read."),
});

export type Line = z.infer<typeof lineSchema>;
export type Cell = z.infer<typeof cellSchema>;
export type Table = z.infer<typeof tableSchema>;
export type Block = z.infer<typeof blockSchema>;
export type TextBlock = Exclude<Block, Table>;
export type PageLayout = z.infer<typeof pageLayoutSchema>;
