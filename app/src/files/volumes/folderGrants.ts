import { requireNativeModule } from "expo";
import type { Bytes } from "@/files/types";

export type Document = {
  uri: string;
  name: string;
  isDir: boolean;
  size: number;
  /** 0 where the provider has none. */
  modifiedMs: number;
  canRename: boolean;
  canMove: boolean;
};

type Both = {
  /** Comes back short only at the end of the file. */
  read(uri: string, start: number, length: number): Promise<Bytes>;
  setModified(path: string, timeMs: number): Promise<void>;
};

type Ios = {
  makeBookmark(uri: string): Promise<string>;
  /** Opens the folder for the rest of this run. A stale bookmark comes back renewed. */
  resolveBookmark(bookmark: string): Promise<{ uri: string; bookmark: string }>;
};

/** `rename` and `move` give the new URI, or null if the provider refused. */
type Android = {
  describe(uri: string): Promise<Document>;
  listChildren(uri: string): Promise<Document[]>;
  rename(uri: string, name: string): Promise<string | null>;
  move(uri: string, from: string, to: string): Promise<string | null>;
  release(uri: string): Promise<void>;
};

/** The app's own native module, in `modules/folder-grants`. */
export const folderGrants = () =>
  requireNativeModule<Ios & Android & Both>("FolderGrants");
