import { create } from "zustand";
import { followPath, onFileChanges } from "@/files/changes";
import {
  ancestorsOf,
  isInTrash,
  isRoot,
  parentOf,
  WORKSPACE,
} from "@/files/paths";
import { backToBrowser } from "@/navigation/navigate";

interface BrowserState {
  folder: string;
  /** Null unless the user is selecting. */
  selected: ReadonlySet<string> | null;
  /** The item that the keyboard is on. */
  cursor: string | null;
  /** Null unless the user is searching. */
  query: string | null;
}

const AT_REST = { selected: null, cursor: null, query: null };

export const useBrowser = create<BrowserState>(() => ({
  folder: WORKSPACE,
  ...AT_REST,
}));

export const openFolder = (folder: string) =>
  useBrowser.setState({ folder, ...AT_REST });

export const goUp = () => openFolder(parentOf(useBrowser.getState().folder));

/** Leaves any tool and shows a folder. */
export const showFolder = (folder: string) => {
  openFolder(folder);
  backToBrowser();
};

export const select = (paths: Iterable<string>) =>
  useBrowser.setState({ selected: new Set(paths) });

export const stopSelecting = () => useBrowser.setState({ selected: null });

export const toggleSelected = (path: string) => {
  const selected = new Set(useBrowser.getState().selected);
  if (!selected.delete(path)) selected.add(path);
  useBrowser.setState({ selected });
};

export const setCursor = (cursor: string | null) =>
  useBrowser.setState({ cursor });

export const setQuery = (query: string | null) =>
  useBrowser.setState({ query });

export const canStepBack = ({ folder, selected, query }: BrowserState) =>
  selected !== null || query !== null || !isRoot(folder);

/** Back ends the selection, or else the search, or else goes up a folder. */
export const stepBack = () => {
  const { selected, query } = useBrowser.getState();
  if (selected) return stopSelecting();
  if (query !== null) return setQuery(null);
  goUp();
};

// The open folder follows a move or an Undo, and gives way to its parent when it goes.
onFileChanges((changes) => {
  const { folder } = useBrowser.getState();
  const nearest = ancestorsOf(folder)
    .map((path) => followPath(path, changes))
    .findLast((path) => path !== null && !isInTrash(path));
  if (nearest !== folder) openFolder(nearest ?? WORKSPACE);
});
