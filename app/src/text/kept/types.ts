import type { HealthReply } from "@right-click/common/api/health";

/** A file whose text is kept, as it was when it was read. */
export interface KeptDocument {
  id: string;
  path: string;
  size: number;
  modifiedAt: string | null;
  pageCount: number;
  engine: HealthReply["engine"];
  /** New with each change to its text. */
  revision?: string;
  /** The last move that it followed, which may be announced again after a kill. */
  lastEventId?: string;
}

/** As much of a page as stays in memory. Its layout is loaded when needed. */
export interface PageSummary {
  text: string;
  doubtCount: number;
  hasFailed: boolean;
  /** Its text lies sideways or upside down. */
  isTurned?: boolean;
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
  set: (key: string, value: Value) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  clear: () => Promise<unknown>;
}
