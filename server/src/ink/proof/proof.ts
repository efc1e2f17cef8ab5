import type { Entry } from "@/ink/ledger";
import type { Mark } from "@/ink/marks";

/** A word's characters and its glyphs, from left to right. Mending it changes `letters`. */
export type Proof = { entry: Entry; letters: string[]; glyphs: Mark[] };
