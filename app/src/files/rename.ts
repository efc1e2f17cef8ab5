import groupBy from "lodash/groupBy";
import { v4 as uuid } from "uuid";
import type { FileChange } from "@/files/changes";
import { FileError } from "@/files/errors";
import { assertNotRoot, assertUnlocked } from "@/files/marks";
import { assertCanHold } from "@/files/moves/arrivals";
import { transact } from "@/files/moves/transaction";
import { claimName, isHiddenName, nameKey, nameKeysOf } from "@/files/names";
import { isRoot, joinPath, nameOf, parentOf } from "@/files/paths";
import { occupantsOf, statEntry } from "@/files/read";
import type { Move, Task } from "@/files/types";

export type Rename = { path: string; name: string };

const assertFree = async (folder: string, renames: Rename[]) => {
  const staying = new Set((await occupantsOf(folder)).names);
  for (const { path } of renames) {
    const name = nameOf(path);
    if (!staying.delete(name)) throw new FileError("notFound", name);
  }
  const taken = nameKeysOf(staying);
  for (const { name } of renames) {
    if (taken.has(nameKey(name))) throw new FileError("exists", name);
    taken.add(nameKey(name));
  }
};

/**
 * An item whose name is wanted, by another or by itself in a new case, steps
 * aside first. Its passing name is visible, so no failure can hide it.
 */
const orderSteps = (folder: string, renames: Rename[]) => {
  const wanted = new Set(renames.map(({ name }) => nameKey(name)));
  const asides: Move[] = [];
  const finals = renames.map(({ path, name }) => {
    const to = joinPath(folder, name);
    if (!wanted.has(nameKey(nameOf(path)))) return { from: path, to };
    const aside = joinPath(folder, `renaming-${uuid()}`);
    asides.push({ from: path, to: aside });
    return { from: aside, to };
  });
  return [...asides, ...finals];
};

/** Changes nothing, and throws what `renameAll` would refuse with. */
export const planRenames = async (wanted: Rename[]) => {
  const renames = wanted.filter(({ path, name }) => name !== nameOf(path));
  for (const { path, name } of renames) {
    assertNotRoot(path);
    assertUnlocked(path);
    assertCanHold(parentOf(path), name);
  }
  // Inner folders go first, while the paths that lead to them still hold.
  const folders = Object.entries(
    groupBy(renames, ({ path }) => parentOf(path)),
  ).sort(([a], [b]) => b.length - a.length);
  for (const [folder, group] of folders) await assertFree(folder, group);

  const newNames = new Map(renames.map(({ path, name }) => [path, name]));
  const finalPath = (path: string): string =>
    isRoot(path)
      ? path
      : joinPath(finalPath(parentOf(path)), newNames.get(path) ?? nameOf(path));

  return {
    steps: folders.flatMap(([folder, group]) => orderSteps(folder, group)),
    changes: renames.map(({ path }): FileChange => ({
      kind: "moved",
      from: path,
      to: finalPath(path),
    })),
  };
};

/** Renames all the items or none. Names may swap, or change only in case. */
export const renameAll = (renames: Rename[], task?: Task) =>
  transact({ plan: () => planRenames(renames) }, task);

/** Adds or drops the leading dot; a name that is taken gets "-2". */
export const setHidden = async (
  paths: string[],
  isHidden: boolean,
  task?: Task,
) => {
  const renames: Rename[] = [];
  const changing = paths.filter((at) => isHiddenName(nameOf(at)) !== isHidden);
  for (const [folder, group] of Object.entries(groupBy(changing, parentOf))) {
    const taken = nameKeysOf((await occupantsOf(folder)).names);
    for (const path of group) {
      const { name, isDir } = await statEntry(path);
      const wanted = isHidden ? `.${name}` : name.replace(/^\.+/, "");
      renames.push({ path, name: claimName(wanted, taken, isDir) });
    }
  }
  return renameAll(renames, task);
};
