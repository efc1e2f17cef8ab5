import clamp from "lodash/clamp";
import {
  background,
  runByKey,
  selectionAt,
} from "@/features/Browser/services/selections";
import { useClipboard } from "@/files/clipboard";
import { pathsOfEntries } from "@/files/paths";
import type { FileEntry } from "@/files/types";
import { useShortcuts } from "@/hooks/useShortcuts";
import {
  goUp,
  select,
  setCursor,
  setQuery,
  toggleSelected,
  useBrowser,
} from "@/navigation/browserStore";

export interface Grid {
  shown: FileEntry[];
  columns: number;
  reveal: (index: number) => void;
}

/** The keys of a desktop file manager. */
export const useBrowserShortcuts = (
  isActive: boolean,
  { shown, columns, reveal }: Grid,
) => {
  const canPaste = useClipboard(({ mode }) => mode !== "none");
  const cursorIndex = () => {
    const { cursor } = useBrowser.getState();
    return shown.findIndex(({ path }) => path === cursor);
  };

  const moveTo = (index: number) => {
    if (shown.length === 0) return;
    const within = clamp(index, 0, shown.length - 1);
    reveal(within);
    setCursor(shown[within].path);
  };
  const move = (by: number) => () =>
    moveTo(cursorIndex() < 0 ? 0 : cursorIndex() + by);
  const extend = (by: number) => () => {
    const { cursor: from, selected } = useBrowser.getState();
    move(by)();
    const { cursor: to } = useBrowser.getState();
    select([...(selected ?? []), from, to].filter((path) => path !== null));
  };
  const run = (key: string) => () =>
    runByKey(
      key,
      selectionAt(
        shown,
        useBrowser.getState().selected?.size ? undefined : shown[cursorIndex()],
      ),
    );
  const cursor = useBrowser((state) => state.cursor);

  useShortcuts(isActive, {
    ArrowDown: move(columns),
    ArrowUp: move(-columns),
    ArrowRight: move(1),
    ArrowLeft: move(-1),
    "Shift+ArrowDown": extend(1),
    "Shift+ArrowUp": extend(-1),
    Home: () => moveTo(0),
    End: () => moveTo(Infinity),
    Backspace: goUp,
    "Alt+ArrowUp": goUp,
    "$mod+ArrowUp": goUp,
    Escape: () =>
      useBrowser.setState(({ selected }) =>
        selected ? { selected: null } : { query: null, cursor: null },
      ),
    Space: cursor ? () => toggleSelected(cursor) : undefined,
    "$mod+a": () => select(pathsOfEntries(shown)),
    "$mod+f": () => setQuery(""),
    "$mod+x": run("cut"),
    "$mod+c": run("copy"),
    // With nothing cut or copied here, the key is left to paste files from outside.
    "$mod+v": canPaste ? () => runByKey("paste", background()) : undefined,
    F2: run("rename"),
    Delete: run("delete"),
    "$mod+Backspace": run("delete"),
    "Shift+Delete": run("forceDelete"),
  });
};
