import mime from "mime";
import { FileError } from "@/files/errors";

/** The most that ext4, APFS and exFAT all accept. */
const MAX_NAME_BYTES = 255;
const FORBIDDEN_CHARACTER = /[/\\\p{Cc}]/u;
/** A leading dot hides a file, so it starts no extension. */
const EXTENSION = /(?<=.)(\.tar)?\.[^.\s]+$/i;

const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders "2" before "10". */
export const compareNames = (a: string, b: string) => collator.compare(a, b);

export const splitName = (name: string) => {
  const extension = EXTENSION.exec(name)?.[0] ?? "";
  return { stem: name.slice(0, name.length - extension.length), extension };
};

export const isHiddenName = (name: string) => name.startsWith(".");

/** Equal for names that many drives can't tell apart. */
export const nameKey = (name: string) => name.normalize("NFC").toLowerCase();

/** Equal for names that any drive might take for one, such as "ß" and "ss". */
export const lookalikeKey = (name: string) =>
  name.normalize("NFKD").toLowerCase().toUpperCase();

export const hasLookalikes = (names: string[]) =>
  new Set(names.map(lookalikeKey)).size < names.length;

export const nameKeysOf = (names: Iterable<string>) =>
  new Set([...names].map(nameKey));

/** The name itself, or the first of "name-2", "name-3"… that is not taken. */
export const freeName = (
  name: string,
  takenKeys: ReadonlySet<string>,
  isDir = false,
) => {
  const { stem, extension } = isDir
    ? { stem: name, extension: "" }
    : splitName(name);
  let candidate = name;
  for (let count = 2; takenKeys.has(nameKey(candidate)); count++) {
    candidate = `${stem}-${count}${extension}`;
  }
  return candidate;
};

/** A free name, which is then taken too. */
export const claimName = (
  name: string,
  takenKeys: Set<string>,
  isDir = false,
) => {
  const free = freeName(name, takenKeys, isDir);
  takenKeys.add(nameKey(free));
  return free;
};

/** Why no drive would take this name, or null. */
export const nameProblem = (name: string) => {
  if (name.trim() === "") return new FileError("emptyName");
  if (name === "." || name === ".." || FORBIDDEN_CHARACTER.test(name)) {
    return new FileError("invalidName", name);
  }
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) {
    return new FileError("longName");
  }
  return null;
};

export const assertValidName = (name: string) => {
  const problem = nameProblem(name);
  if (problem) throw problem;
};

export const mimeTypeOf = (name: string) =>
  mime.getType(name) ?? "application/octet-stream";
