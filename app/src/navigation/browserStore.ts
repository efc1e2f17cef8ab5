import { create } from "zustand";
import { followPath, watchFiles } from "@/files/changes";
import {
  ancestorsOf,
  isInTrash,
  isRoot,
  isWithin,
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

/** The search that a folder was opened from, which Back returns to. */
let searchLeft:
  (Pick<BrowserState, "folder" | "query"> & { match: string }) | null = null;

export const openFolder = (next: string) => {
  const { folder, query } = useBrowser.getState();
  if (query && next !== folder && isWithin(next, folder))
    searchLeft = { folder, query, match: next };
  else if (searchLeft && !isWithin(next, searchLeft.match)) searchLeft = null;
  useBrowser.setState({ folder: next, ...AT_REST });
};

export const goUp = () => {
  const { folder } = useBrowser.getState();
  if (searchLeft?.match !== folder) return openFolder(parentOf(folder));
  useBrowser.setState({
    ...AT_REST,
    folder: searchLeft.folder,
    query: searchLeft.query,
  });
  searchLeft = null;
};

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
watchFiles((changes) => {
  const { folder } = useBrowser.getState();
  // A source "moves" only when another drive takes its place.
  if (changes.some((change) => "from" in change && isRoot(change.from))) return;
  const nearest = ancestorsOf(folder)
    .map((path) => followPath(path, changes))
    .findLast((path) => path !== null && !isInTrash(path));
  if (nearest !== folder) openFolder(nearest ?? WORKSPACE);
});
