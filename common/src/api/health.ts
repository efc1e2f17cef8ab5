import * as z from "zod";

export const healthReplySchema = z.object({
  status: z.literal("ok"),
  version: z.string(),
  engine: z.enum(["pp-ocrv6", "tesseract"]),
  advice: z
    .string()
    .optional()
    .describe("Why the fallback engine is reading, and how to get the other."),
});

export type HealthReply = z.infer<typeof healthReplySchema>;
