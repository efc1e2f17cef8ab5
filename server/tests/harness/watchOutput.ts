import type { ChildProcessWithoutNullStreams } from "node:child_process";
import { EventEmitter, once } from "node:events";

export const watchOutput = (child: ChildProcessWithoutNullStreams) => {
  const changes = new EventEmitter();
  let text = "";
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk: string) => {
      text += chunk;
      changes.emit("change");
    });
  }
  child.on("close", () => {
    hasEnded = true;
    changes.emit("change");
  });

  /** Waits for the process to print something, unless it has already. */
  const printed = async (pattern: RegExp) => {
    for (;;) {
      const match = pattern.exec(text);
      if (match) return match;
      if (hasEnded) throw new Error(`It ended without ${pattern}:\n${text}`);
      await once(changes, "change");
    }
  };

  return { output: () => text, printed };
};
