import type { Word } from "@right-click/common/page/words";

const UNSURE = 0.5;
/** A last s may be a plural, as in PDFs. */
const SLIPPED = /\b([A-Z]+[ckopsuvwxyz]+[A-Z]+|[A-Z]{3,}[ckopuvwxyz])\b/g;

/** Some letters differ from their capitals only in size, which an unsure reading gets wrong. */
export const inLikelyCase = ({
  text,
  confidence,
}: Pick<Word, "text" | "confidence">) =>
  confidence < UNSURE
    ? text.replace(SLIPPED, (word) => word.toUpperCase())
    : text;
