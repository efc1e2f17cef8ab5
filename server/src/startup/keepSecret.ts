import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** The text in `file`. The first call makes it, for its owner's eyes only. */
export const keepSecret = async (
  file: string,
  make: () => string | Promise<string>,
) => {
  const kept = existsSync(file) && (await readFile(file, "utf8")).trim();
  if (kept) return kept;
  const made = await make();
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, `${made}\n`, { mode: 0o600 });
  return made;
};
