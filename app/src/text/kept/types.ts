import type { HealthReply } from "@right-click/common/api/health";
import type { PageLayout } from "@right-click/common/page/layout";
import type { PageSummary } from "@right-click/common/search/pageText";

/** A file whose text is kept, as it was when it was read. */
export interface KeptDocument {
  id: string;
  path: string;
  size: number;
  modifiedAt: string | null;
  pageCount: number;
  /** None while all its text is the file's own. */
  engine?: HealthReply["engine"];
  /** Some page has not been read. */
  isPartial?: boolean;
  /** Its own text covers every page. Unknown until that has been looked at. */
  isSearchable?: boolean;
  /** Its first pages have been searched for QR codes and barcodes. */
  areCodesKept?: boolean;
  /** The document of which this is a whole searchable copy. */
  originalId?: string;
  /** New with each change to its text. */
  revision?: string;
  /** The last move that it followed, which may be announced again after a kill. */
  lastEventId?: string;
}

/** A page of a file's own text is kept without its layout. */
export interface KeptPage {
  number: number;
  summary: PageSummary;
  layout?: PageLayout;
}

/** The search index, and the revision of each document that it holds. */
export interface KeptIndex {
  saved: string;
  revisions: [id: string, revision: string][];
}

/** Async-storage is too small for this: 5 MB on web and 6 MB on Android. */
export interface Table<Value> {
  keys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<(Value | undefined)[]>;
  setMany: (entries: [key: string, value: Value][]) => Promise<unknown>;
  remove: (keys: string[]) => Promise<unknown>;
  clear: () => Promise<unknown>;
}
