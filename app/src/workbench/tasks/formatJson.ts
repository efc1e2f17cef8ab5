import { applyEdits, format, visit } from "jsonc-parser";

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
  const formatted = applyEdits(text, format(text, undefined, LAYOUT));
  await writeAll(write, new TextEncoder().encode(formatted));
};
