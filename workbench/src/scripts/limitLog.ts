import type { ScriptInput } from "./types";

const MAX_CHARACTERS = 200_000;
const MAX_PRINTS = 10_000;

/** Keeps a script that prints without end from flooding the app. */
export const limitLog = (print: ScriptInput["print"]) => {
  let room = MAX_CHARACTERS;
  let prints = 0;
  return (text: string) => {
    if (room < 0) return;
    print(text.slice(0, room));
    room = ++prints < MAX_PRINTS ? room - text.length : -1;
    if (room < 0) print(null);
  };
};
