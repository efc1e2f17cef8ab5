import { listActions } from "@/actions/listActions";
import { runAction } from "@/actions/runAction";
import type { Point } from "@/common/sheet/sheetStore";
import { marksOf } from "@/files/marks";
import { isHiddenName } from "@/files/names";
import { nameOf, pathsOfEntries } from "@/files/paths";
import { selectionOf, type Selection } from "@/files/selection";
import { displayPath } from "@/files/sources";
import type { FileEntry } from "@/files/types";
import { fits } from "@/menu/menu";
import { menuSheet } from "@/menu/menuSheet";
import { select, stopSelecting, useBrowser } from "@/navigation/browserStore";

/** A source's root goes by the source's name. */
export const folderTitle = (folder: string) => nameOf(displayPath(folder));

/** The open folder itself, which is what empty space stands for. */
export const background = (): Selection => {
  const { folder } = useBrowser.getState();
  const entry = {
    path: folder,
    name: folderTitle(folder),
    isDir: true,
    size: null,
    modifiedAt: null,
    hidden: isHiddenName(nameOf(folder)),
    ...marksOf(folder),
  };
  return { entries: [entry], folder, isBackground: true };
};

/** A selected item, or empty space, stands for all that is selected. Any other item stands alone. */
export const selectionAt = (shown: FileEntry[], target?: FileEntry) => {
  const { selected } = useBrowser.getState();
  if (target && !selected?.has(target.path)) return selectionOf([target]);
  const entries = shown.filter(({ path }) => selected?.has(path));
  return entries.length > 0 ? selectionOf(entries) : background();
};

export const browserMenu = (selection: Selection, anchor?: Point) => {
  const canSelect = !selection.isBackground && !useBrowser.getState().selected;
  const onSelect = () => select(pathsOfEntries(selection.entries));
  return menuSheet(
    {
      selection,
      onRun: stopSelecting,
      onSelect: canSelect ? onSelect : undefined,
    },
    anchor,
  );
};

export const findAction = (key: string) =>
  listActions().find((action) => action.key === key);

/** For keys and buttons, which work whatever the menu has been edited to show. */
export const runByKey = (key: string, selection: Selection) => {
  const action = findAction(key);
  if (!action || !fits(action, selection)) return;
  stopSelecting();
  runAction(action, selection);
};
