import * as z from "zod";

export const pointSchema = z.tuple([z.number(), z.number()]);

/**
 * Corners as the text is read: top left, top right, bottom right, bottom left.
 * They lie on the page as a viewer shows it, with y running down: in pixels
 * for an image and in points for a PDF.
 */
export const quadSchema = z.tuple([
  pointSchema,
  pointSchema,
  pointSchema,
  pointSchema,
]);

export const wordSchema = z.object({
  text: z.string(),
  box: quadSchema,
  confidence: z.number().min(0).max(1),
  isJoinedToPrevious: z
    .boolean()
    .optional()
    .describe("No space comes before it, as within Chinese and Japanese."),
  isFromTextLayer: z
    .boolean()
    .optional()
    .describe("The PDF already held this word as text."),
  isInvisible: z
    .boolean()
    .optional()
    .describe("That text is not drawn: an earlier OCR run left it."),
  replacesDrawnText: z
    .boolean()
    .optional()
    .describe("The PDF draws text here, but spells it otherwise."),
  isBold: z.boolean().optional(),
  isFixedWidth: z.boolean().optional().describe("Set in a typewriter font."),
});

/** Degrees that the page must turn clockwise for its text to be upright. */
export const rotationSchema = z.literal([0, 90, 180, 270]);

export type Point = z.infer<typeof pointSchema>;
export type Quad = z.infer<typeof quadSchema>;
export type Word = z.infer<typeof wordSchema>;
export type Rotation = z.infer<typeof rotationSchema>;

/**
 * Words that follow one another on a baseline, in reading order. A wide gap
 * ends a run. A vertical run reads downwards, so its boxes' "top" edges are on
 * the right.
 */
export type TextRun = { words: Word[]; isVertical?: boolean };
