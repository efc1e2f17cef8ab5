import { t } from "i18next";
import { compareNames } from "@/files/names";
import { nameOf } from "@/files/paths";
import { listFolder } from "@/files/read";
import { displayPath } from "@/files/sources";
import { stopIfCancelled } from "@/files/task";

/** Android's clipboard holds about a megabyte. */
const MAX_ITEMS = 10_000;

/** A folder's contents as the `tree` command draws them. */
export const drawFolderTree = async (
  top: string,
  withHidden: boolean,
  signal?: AbortSignal,
) => {
  const lines = [`${nameOf(displayPath(top))}/`];

  const draw = async (folder: string, indent: string) => {
    stopIfCancelled(signal);
    const entries = (await listFolder(folder))
      .filter(({ hidden }) => withHidden || !hidden)
      .sort((a, b) => compareNames(a.name, b.name));
    for (const [index, { path, name, isDir }] of entries.entries()) {
      if (lines.length > MAX_ITEMS) {
        throw new Error(t("quickActions.treeTooLarge", { items: MAX_ITEMS }));
      }
      const isLast = index === entries.length - 1;
      lines.push(
        `${indent}${isLast ? "└──" : "├──"} ${name}${isDir ? "/" : ""}`,
      );
      if (isDir) await draw(path, indent + (isLast ? "    " : "│   "));
    }
  };

  await draw(top, "");
  return lines.join("\n");
};
