import * as z from "zod";
import { pageLayoutSchema } from "../page/layout";
import { quadSchema, rotationSchema } from "../page/words";
import { isConvex } from "../scan/corners";
import { pageRangesSchema } from "./pageRanges";

export const ocrFormatSchema = z.enum([
  "text",
  "markdown",
  "csv",
  "docx",
  "xlsx",
  "pdf",
]);

export const cleaningSchema = z.enum(["auto", "colour", "grey", "bw"]);
const paperSchema = z.enum(["a4", "letter"]);

const cornersSchema = z
  .string()
  .regex(
    /^(?:(?:0?\.\d+|0|1(?:\.0+)?)(?:,(?!$)|$)){8}$/,
    "must be eight numbers from 0 to 1, with commas between",
  )
  .transform((text) => {
    const numbers = text.split(",").map(Number);
    return [0, 2, 4, 6].map((at) => numbers.slice(at, at + 2));
  })
  .pipe(quadSchema.refine(isConvex, "must go clockwise around the page"));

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
  clean: cleaningSchema
    .optional()
    .describe(
      "Crops, flattens and whitens photographed and scanned pages, in this look.",
    ),
  paper: paperSchema
    .optional()
    .describe(
      "The size that cleaned photos of office paper get. A4 by default.",
    ),
  corners: cornersSchema
    .optional()
    .describe(
      "The page to clean, in place of a guess: x,y four times, clockwise, as shares of the picture.",
    ),
});

export const ocrReplySchema = z.object({
  text: z.string(),
  pages: z.int().describe("How many pages were read."),
  unreadPages: z
    .array(z.object({ number: z.int(), code: z.string(), message: z.string() }))
    .optional()
    .describe("Present only when some pages failed while others were read."),
  layout: z.array(pageLayoutSchema).optional().describe("Sent when asked for."),
  cleaned: z
    .object({
      pdf: z.base64().describe("The file that format=pdf returns."),
      corners: z
        .array(quadSchema.nullable())
        .describe(
          "For each page of the source, where its paper was found, as shares of the picture. Null for a page that is no scan.",
        ),
    })
    .optional()
    .describe(
      "Sent with `clean`. The rest of the reply then describes the cleaned pages.",
    ),
});

export type OcrFormat = z.infer<typeof ocrFormatSchema>;
export type Cleaning = z.infer<typeof cleaningSchema>;
export type Look = Exclude<Cleaning, "auto">;
export type Paper = z.infer<typeof paperSchema>;
/** As a client sends them. */
export type OcrForm = z.input<typeof ocrFieldsSchema>;
/** As the server has parsed them. */
export type OcrFields = z.output<typeof ocrFieldsSchema>;
export type OcrReply = z.infer<typeof ocrReplySchema>;
