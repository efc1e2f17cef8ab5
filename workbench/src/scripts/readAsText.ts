import { defineCommand } from "just-bash/browser";

import { decodeText } from "../decodeText";

/** Turns the variables that `read` has just set into text. */
export const decodeRead = defineCommand(
  "decode-read",
  async (names, { env }) => {
    for (const name of [...names, "REPLY"]) {
      const value = env.get(name);
      if (!value || /[^\0-\xff]/.test(value)) continue;
      const bytes = Uint8Array.from(value, (byte) => byte.charCodeAt(0));
      env.set(name, decodeText(bytes) ?? value);
    }
    return { stdout: "", stderr: "", exitCode: 0 };
  },
);

/**
 * The shell's `read` makes a character of each byte, so `ls | while read name`
 * would miss every name with an accent. It is one line, to keep line numbers.
 */
export const READ_AS_TEXT = [
  'read-text() { builtin read "$@" && set -- 0 "$@" || set -- $? "$@"',
  'decode-read "${@:2}"; return $1; }',
  "shopt -s expand_aliases; alias read=read-text; ",
].join("; ");
