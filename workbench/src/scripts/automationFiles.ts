import { decodeText } from "../decodeText";
import type { ScriptFolder } from "./types";

/** What an automation script knows as `files`. */
export const automationFiles = ({ list, read, write, ...rest }: ScriptFolder) =>
  ({
    ...rest,
    list: async (path = ".") =>
      (await list(path)).map(({ name }) => name).sort(),
    readText: async (path) => {
      const text = decodeText(await read(path));
      if (text === null) throw new Error(`${path} is not text`);
      return text;
    },
    writeText: (path, text) => write(path, new TextEncoder().encode(text)),
  }) satisfies Record<string, (...args: string[]) => Promise<unknown>>;
