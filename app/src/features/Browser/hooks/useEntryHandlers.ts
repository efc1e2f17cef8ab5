import { type RefObject, useMemo } from "react";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet, useSheet } from "@/common/sheet/sheetStore";
import type { EntryProps } from "@/features/Browser/hooks/useEntry";
import {
  browserMenu,
  selectionAt,
} from "@/features/Browser/services/selections";
import { pathsOfEntries } from "@/files/paths";
import type { FileEntry } from "@/files/types";
import {
  openFolder,
  select,
  setCursor,
  toggleSelected,
  useBrowser,
} from "@/navigation/browserStore";
import { navigate } from "@/navigation/navigate";

/** On web, a press is a mouse or a keyboard event. */
type WebPress = Partial<
  Pick<MouseEvent, "shiftKey" | "ctrlKey" | "metaKey" | "type">
>;

/** Selects from the item last selected up to this one. */
const selectUpTo = (shown: FileEntry[], entry: FileEntry) => {
  const selected = [...(useBrowser.getState().selected ?? [])];
  const paths = pathsOfEntries(shown);
  const ends = [selected.at(-1) ?? entry.path, entry.path]
    .map((path) => paths.indexOf(path))
    .filter((index) => index >= 0);
  select([
    ...selected,
    ...paths.slice(Math.min(...ends), Math.max(...ends) + 1),
  ]);
};

/** They keep their identity, so that a new listing redraws only the rows that changed. */
export const useEntryHandlers = (shown: RefObject<FileEntry[]>) =>
  useMemo(
    (): Pick<EntryProps, "onPress" | "onMenu"> => ({
      onPress: (entry, { nativeEvent }) => {
        // The press that has just opened the menu ends here too.
        if (useSheet.getState().isOpen) return;
        const { shiftKey, ctrlKey, metaKey, type } = nativeEvent as WebPress;
        if (type !== "keyup") setCursor(null);
        if (shiftKey) return selectUpTo(shown.current, entry);
        if (ctrlKey || metaKey || useBrowser.getState().selected)
          return toggleSelected(entry.path);
        if (entry.isDir) return openFolder(entry.path);
        const siblings = shown.current.filter(({ isDir }) => !isDir);
        navigate("Preview", { entry, siblings });
      },
      onMenu: (entry, event) =>
        openSheet(
          browserMenu(
            selectionAt(shown.current, entry),
            event && anchorOf(event),
          ),
        ),
    }),
    [shown],
  );
