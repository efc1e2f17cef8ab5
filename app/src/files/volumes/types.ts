import type { Bytes, ByteStream, PlatformFile, Task } from "@/files/types";

/** The names from a volume's root down to an item. */
export type Location = string[];

export type Details = { size: number; modifiedMs: number | null };

export type Item = { name: string; isDir: boolean; details?: Details };

/**
 * The primitives of one granted folder. None overwrites, and none settles for
 * another name than it was given; each fails with a `FileError`.
 */
export type Volume = {
  /** Gives details only where they cost nothing more. */
  list(folder: Location): Promise<Item[]>;
  /** Fails when the drive is away. It may cost as much as a listing. */
  assertPresent(): Promise<void>;
  /** Null when nothing is there, and perhaps when the drive is away. */
  stat(at: Location): Promise<Required<Item> | null>;
  /** Comes back short only at the end of the file. */
  read(file: Location, start: number, length: number): Promise<Bytes>;
  /** Makes a new file. A failure may leave part of it behind. */
  write(file: Location, stream: ByteStream): Promise<void>;
  /** Absent where the platform dates every file itself. */
  setModified?(file: Location, timeMs: number): Promise<void>;
  createFolder(folder: Location): Promise<void>;
  /** Moves in one step, or answers false and changes nothing. */
  move(from: Location, to: Location): Promise<boolean>;
  /** Removes a folder with all that it holds. */
  remove(at: Location): Promise<void>;
  removeIfEmpty(folder: Location): Promise<void>;
  expose(file: Location): Promise<PlatformFile["data"]>;
  /** The path that other apps know the root by, where there is one. */
  systemPath: string | null;
  /** Chromium leaves links, and names that Windows forbids, out of a real folder. */
  hidesSomeItems?: boolean;
};

/** A token is text that finds a granted folder again after a restart. */
export type Grants = {
  canPick: boolean;
  /** Null when the user closes the system's picker. */
  pick(): Promise<{ token: string; name: string } | null>;
  /** Null when the grant has lapsed or the folder is gone. */
  open(token: string, options?: { mayAsk: boolean }): Promise<Volume | null>;
  /** Where one granted folder lies in another, or null if it is outside. */
  locate(inner: string, outer: string): Promise<Location | null>;
  release(token: string): Promise<void>;
};

/** The token of the app's own folder, which needs no grant. */
export const WORKSPACE_TOKEN = "workspace";

/** What the app does with a file in the platform's own form. */
export type PlatformFiles = {
  stream(file: PlatformFile, task: Task): ByteStream;
  /** Removes the copy that a picker left in the cache. Any other file stays. */
  discardPicked(data: PlatformFile["data"]): Promise<void>;
  /** Removes the copies that an earlier run left in the cache. */
  discardLeftovers(): Promise<void>;
  toFormPart(file: PlatformFile): Blob;
  /** A URI that images and viewers can load, until it is released. */
  toUri(file: PlatformFile): { uri: string; release: () => void };
  share(files: PlatformFile[]): Promise<void>;
  openWith(file: PlatformFile): Promise<void>;
  /** Hands the user a copy to keep outside the app. */
  download(file: PlatformFile): Promise<void>;
};
