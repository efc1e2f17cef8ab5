import type { Bytes } from "../bytes";

export type ScriptItem = {
  name: string;
  isDir: boolean;
  size: number;
  modifiedAt: string | null;
};

/** All that a script can reach. Paths start at the folder that it runs in. */
export type ScriptFolder = {
  list: (path: string) => Promise<Pick<ScriptItem, "name" | "isDir">[]>;
  stat: (path: string) => Promise<ScriptItem | null>;
  read: (path: string) => Promise<Bytes>;
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  makeFolder: (path: string) => Promise<void>;
  copy: (from: string, to: string) => Promise<void>;
  move: (from: string, to: string) => Promise<void>;
  remove: (path: string) => Promise<void>;
};

export type ScriptInput = {
  body: string;
  /** Paths of the selected items. */
  selection: string[];
  folder: ScriptFolder;
  /** Null says that the log is full. */
  print: (text: string | null) => void;
};
