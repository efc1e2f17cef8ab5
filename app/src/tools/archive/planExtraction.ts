import type { ZipEntry } from "@right-click/workbench/tasks/openZip";
import { t } from "i18next";
import memoize from "lodash/memoize";
import sumBy from "lodash/sumBy";
import { claimName, nameKey, splitName } from "@/files/names";

const MAX_GIGABYTES = 10;
const MAX_ITEMS = 100_000;

/** Where macOS keeps the Finder's own data about each file. */
const FINDER_FOLDER = "__MACOSX";

/** Some Windows tools separate names with backslashes. */
const namesIn = (path: string) =>
  path
    .normalize("NFC")
    .replace(/\p{Cc}/gu, "_")
    .split(/[/\\]/)
    .filter((name) => name !== "" && name !== ".")
    .map((name) => (name.trim() === "" ? "_" : name));

const assertExtractable = (entries: ZipEntry[]) => {
  if (
    entries.length > MAX_ITEMS ||
    sumBy(entries, "size") > MAX_GIGABYTES * 1e9
  ) {
    const limits = { gigabytes: MAX_GIGABYTES, items: MAX_ITEMS };
    throw new Error(t("archive.tooLarge", limits));
  }
  for (const { path, isReadable } of entries) {
    if (namesIn(path).includes("..")) {
      throw new Error(t("archive.escapes", { path }));
    }
    if (!isReadable) throw new Error(t("archive.unknownMethod", { path }));
  }
};

/**
 * The folder that an archive becomes, and each entry's place in it. An archive
 * of one folder becomes that folder. Files that a drive could not tell apart
 * are all kept. No drive here can hold a link, so links are left out.
 */
export const planExtraction = (archiveName: string, entries: ZipEntry[]) => {
  assertExtractable(entries);
  const kept = entries
    .map(({ path, isDir, isLink, size }, index) => ({
      isLink,
      index,
      size,
      isDir: isDir || path.endsWith("\\"),
      names: namesIn(path),
    }))
    .filter(
      ({ names, isLink }) =>
        !isLink && names.length > 0 && names[0] !== FINDER_FOLDER,
    );

  const top = kept.at(0)?.names[0];
  const isOneFolder = kept.every(
    ({ names, isDir }) => names[0] === top && (isDir || names.length > 1),
  );
  const placed = kept.map(({ names, ...entry }) => ({
    ...entry,
    names: names.slice(isOneFolder ? 1 : 0),
  }));

  const folders = new Set<string>();
  const takenIn = memoize<(key: string) => Set<string>>(() => new Set());
  const siblingsOf = (names: string[]) =>
    takenIn(nameKey(names.slice(0, -1).join("/")));

  for (const { names, isDir } of placed) {
    names.slice(0, isDir ? undefined : -1).forEach((name, depth) => {
      const folder = names.slice(0, depth + 1);
      folders.add(folder.join("/"));
      siblingsOf(folder).add(nameKey(name));
    });
  }
  const files = placed
    .filter(({ isDir }) => !isDir)
    .map(({ names, index, size }) => {
      const name = claimName(names[names.length - 1], siblingsOf(names));
      return { path: [...names.slice(0, -1), name].join("/"), index, size };
    });

  const name = (isOneFolder && top) || splitName(archiveName).stem;
  return { name, folders: [...folders], files };
};
