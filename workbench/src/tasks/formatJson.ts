import { format, visit } from "jsonc-parser";

import { type ByteSource, writeAll, type WriteBytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { readPlainText } from "./readPlainText";

type Input = { source: ByteSource; write: WriteBytes };

const LAYOUT = { insertSpaces: true, tabSize: 2, insertFinalNewline: true };

/**
 * Changes only the space between tokens, so numbers, escapes and the order of
 * keys stay as written. Comments, as in a tsconfig.json, are kept.
 */
export const formatJson = async ({ source, write }: Input) => {
  const text = await readPlainText({ source });
  visit(
    text,
    {
      onError: (_code, _offset, _length, line, column) => {
        throw new WorkbenchError("notJson", {
          name: source.name,
          line: line + 1,
          column: column + 1,
        });
      },
    },
    { allowTrailingComma: true },
  );
  // The library's own `applyEdits` takes minutes on a few megabytes.
  let done = 0;
  let formatted = "";
  for (const { offset, length, content } of format(text, undefined, LAYOUT)) {
    formatted += text.slice(done, offset) + content;
    done = offset + length;
  }
  formatted += text.slice(done);
  await writeAll(write, new TextEncoder().encode(formatted));
};
