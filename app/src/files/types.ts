export type FileEntry = {
  /** `/<source id>/<folder>/<name>`: the one way an item is addressed. */
  path: string;
  name: string;
  isDir: boolean;
  /** Null for a folder, and until a listing's details arrive. */
  size: number | null;
  /** ISO time. Null until details arrive, and where the platform has none. */
  modifiedAt: string | null;
  hidden: boolean;
  locked: boolean;
  iconId: string | null;
};

export type Bytes = Uint8Array<ArrayBuffer>;

/** Hands a file's bytes over a chunk at a time, awaiting each. */
export type ByteStream = (
  write: (chunk: Uint8Array) => Promise<void>,
) => Promise<void>;

export type Content = string | Uint8Array | ByteStream;

/** How long work is cancelled, and how it reports a fraction from 0 to 1. */
export type Task = {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
};

/** A file as the platform passes it around: a Blob on web, a URI on phones. */
export type PlatformFile = { name: string; data: Blob | string };

export type Move = { from: string; to: string };
