import { decodeText } from "../decodeText";
import type { ScriptFolder } from "./types";

/** What an automation script knows as `files`. */
export const automationFiles = ({ list, read, write, ...rest }: ScriptFolder) =>
  ({
    ...rest,
    list: async (path = ".") =>
      (await list(path)).map(({ name }) => name).sort(),
    readText: async (path) => decodeText(await read(path)),
    writeText: (path, text) => write(path, new TextEncoder().encode(text)),
  }) satisfies Record<string, (...args: string[]) => Promise<unknown>>;
