import { t } from "i18next";
import countBy from "lodash/countBy";
import type { Renamer } from "@/features/BatchRename/services/renameModes";
import { nameKey, nameProblem, splitName } from "@/files/names";
import { joinPath, parentOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";

export interface Batch {
  entries: FileEntry[];
  /** The unselected items of the same folders, hidden ones included. */
  siblingPaths: string[];
}

export interface PreviewRow {
  path: string;
  oldName: string;
  name: string;
  /** Why the batch cannot be applied. */
  problem: string | null;
}

const LEADING_DOT = /^\.?/;

export const renameEntry = (
  entry: FileEntry,
  index: number,
  renamer: Renamer,
) => {
  const { name, isDir, modifiedAt } = entry;
  // No mode touches the dot that hides an item, so private files stay hidden.
  const visible = name.replace(LEADING_DOT, "");
  const parts = isDir ? { stem: visible, extension: "" } : splitName(visible);
  const changes = renamer({ ...parts, isDir, modifiedAt, index });
  if (!changes) return { name, problem: t("batchRename.noDate") };

  const { stem, extension } = { ...parts, ...changes };
  const newName = (entry.hidden ? "." : "") + stem + extension;
  if (newName === name) return { name, problem: null };
  if (entry.locked) return { name: newName, problem: t("files.isLocked") };
  const error = nameProblem(stem.trim() && newName);
  return { name: newName, problem: error?.message ?? null };
};

export const isChanged = ({ oldName, name }: PreviewRow) => oldName !== name;

const placeOf = ({ path, name }: PreviewRow) =>
  nameKey(joinPath(parentOf(path), name));

/** A name is judged by how the folder would end up, so names may swap. */
export const previewRenames = (
  { entries, siblingPaths }: Batch,
  renamer: Renamer,
): PreviewRow[] => {
  const rows = entries.map((entry, index) => ({
    path: entry.path,
    oldName: entry.name,
    ...renameEntry(entry, index, renamer),
  }));
  const places = rows.map(placeOf);
  const claims = countBy([...places, ...siblingPaths.map(nameKey)]);
  const arrivals = new Set(places.filter((_, at) => isChanged(rows[at])));
  const conflict = t("batchRename.conflict");

  return rows.map((row, at) =>
    claims[places[at]] > 1 && arrivals.has(places[at])
      ? { ...row, problem: row.problem ?? conflict }
      : row,
  );
};
