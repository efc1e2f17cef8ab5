import { cleaningSchema } from "@right-click/common/api/ocr";
import { quadSchema } from "@right-click/common/page/words";
import * as z from "zod";
import { defineValue } from "@/storage/storedValue";

export const LOOKS = [...cleaningSchema.options, "original"] as const;

const pageSchema = z.object({
  /** The name of its held photo. */
  id: z.string(),
  /** Set once the user has moved them. */
  corners: quadSchema.optional(),
});

export type ScanPage = z.infer<typeof pageSchema>;
export type ScanLook = (typeof LOOKS)[number];

/** The scan in hand. Its pages stay until they are saved, or discarded on purpose. */
export const scanDraft = defineValue({
  name: "scanDraft",
  schema: z.object({
    pages: z.array(pageSchema),
    look: z.enum(LOOKS),
    folder: z.string(),
  }),
  fallback: { pages: [], look: "auto", folder: "" },
});
