import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { temporaryFolder } from "../harness/folders";

/**
 * Runs a program on files and returns the file that it writes. In `command`,
 * "IN" stands for the inputs, and "OUT" for the output less its extension.
 */
export const produce = (command: string, ...inputs: Uint8Array[]) => {
  const cwd = temporaryFolder();
  const names = inputs.map((input, index) => {
    const name = input[0] === 0x89 ? `${index}.png` : `${index}`;
    writeFileSync(join(cwd, name), input);
    return name;
  });
  const [program, ...words] = command.split(" ");
  const output = /OUT\S*/.exec(command)[0];
  execFileSync(
    program,
    words.flatMap((word) => (word === "IN" ? names : word)),
    { cwd, stdio: "pipe" },
  );
  return readFileSync(join(cwd, output));
};
