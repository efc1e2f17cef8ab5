import { z } from "zod";
import { pageLayoutSchema } from "../page/layout";
import { rotationSchema } from "../page/words";
import { pageRangesSchema } from "./pageRanges";

export const ocrFormatSchema = z.enum([
  "text",
  "markdown",
  "csv",
  "docx",
  "xlsx",
  "pdf",
]);

/** The form fields that may go beside `file`. A form holds only strings. */
export const ocrFieldsSchema = z.strictObject({
  password: z.string().optional().describe("Opens an encrypted PDF."),
  pages: pageRangesSchema
    .optional()
    .describe('The pages to read, such as "1-3,7". All by default.'),
  language: z
    .string()
    .regex(/^[a-z][\w-]*$/i, 'must be a Tesseract language code, such as "deu"')
    .optional()
    .describe('A Tesseract language code, such as "deu", in place of a guess.'),
  rotation: z
    .enum(["0", "90", "180", "270"])
    .transform(Number)
    .pipe(rotationSchema)
    .optional()
    .describe("Degrees clockwise that set pages upright, in place of a guess."),
  layout: z
    .enum(["true", "false"])
    .transform((flag) => flag === "true")
    .optional()
    .describe("Adds each page's blocks, lines and words to the JSON reply."),
  format: ocrFormatSchema
    .optional()
    .describe("Returns a file of this kind in place of JSON."),
});

export const ocrReplySchema = z.object({
  text: z.string(),
  pages: z.int().describe("How many pages were read."),
  unreadPages: z
    .array(z.object({ number: z.int(), code: z.string(), message: z.string() }))
    .optional()
    .describe("Present only when some pages failed while others were read."),
  layout: z.array(pageLayoutSchema).optional().describe("Sent when asked for."),
});

export type OcrFormat = z.infer<typeof ocrFormatSchema>;
/** As a client sends them. */
export type OcrForm = z.input<typeof ocrFieldsSchema>;
/** As the server has parsed them. */
export type OcrFields = z.output<typeof ocrFieldsSchema>;
export type OcrReply = z.infer<typeof ocrReplySchema>;
