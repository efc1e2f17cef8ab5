import { defineCommand } from "just-bash/browser";

import { LosslessDecoder, lowBytes } from "./losslessText";

const decoder = new LosslessDecoder();

const NAME = /^[a-z_]\w*$/i;

const arrayOf = (builtin: string, args: string[]) => {
  if (builtin !== "read") return NAME.exec(args.at(-1) ?? "")?.[0] ?? "MAPFILE";
  const option = args.findIndex((arg) => /^-[a-z]*a$/.test(arg));
  return option < 0 ? "" : (NAME.exec(args[option + 1])?.[0] ?? "");
};

/** Turns the variables that a builtin has just set into text, and names its array, if any, in `__array`. */
export const decodeRead = defineCommand(
  "decode-read",
  async ([builtin, ...args], { env }) => {
    for (const name of builtin === "read" ? [...args, "REPLY"] : []) {
      const value = env.get(name);
      if (value && !/[^\0-\xff]/.test(value))
        env.set(name, decoder.decode(lowBytes(value)));
    }
    env.set("__array", arrayOf(builtin, args));
    return { stdout: "", stderr: "", exitCode: 0 };
  },
);

/**
 * The shell's `read` and `mapfile` make a character of each byte, so
 * `ls | while read name` would miss every name with an accent. This is one line,
 * to keep a script's line numbers.
 */
export const READ_AS_TEXT = [
  // A command cannot reach an array, so each item passes through a variable.
  'decode-array() { local __at __item; for __at in $(eval "echo \\${!$1[@]}"); do eval "__item=\\${$1[__at]}"',
  'decode-read read __item; eval "$1[__at]=\\$__item"; done; }',
  'as-text() { builtin "$@" && set -- 0 "$@" || set -- $? "$@"',
  'decode-read "${@:2}"; [[ -z $__array ]] || decode-array $__array; return $1; }',
  "shopt -s expand_aliases",
  ...["read", "mapfile", "readarray"].map(
    (name) => `alias ${name}="as-text ${name}"`,
  ),
  "",
].join("; ");

/** These match letters, so they read a file in any encoding as text. All others get its bytes. */
const TEXT_COMMANDS = ["awk", "egrep", "fgrep", "grep", "jq", "rg", "sed"];

export const watchTextCommands = () => {
  let running = 0;
  const commands = TEXT_COMMANDS.map((name) =>
    defineCommand(name, async (args, { origCommand }) => {
      if (!origCommand) throw new Error(`${name}: command not found`);
      running++;
      return origCommand(args).finally(() => running--);
    }),
  );
  return { commands, wantsText: () => running > 0 };
};
