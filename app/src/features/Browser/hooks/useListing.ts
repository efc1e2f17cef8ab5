import {
  foldForSearch,
  matcherFor,
} from "@right-click/common/search/searchText";
import { useDeferredValue, useMemo } from "react";
import { useDescendants } from "@/features/Browser/hooks/useDescendants";
import { sortEntries } from "@/features/Browser/services/sortEntries";
import { useMarks, withMarks } from "@/files/marks";
import { useFolder } from "@/files/useFolder";
import { useBrowser } from "@/navigation/browserStore";
import { settings } from "@/storage/settings";

/** What the Browser shows: the open folder or a search's matches, in the chosen order. */
export const useListing = () => {
  const folder = useBrowser((state) => state.folder);
  const isSearching = useBrowser(({ query }) => query !== null);
  const typed = useDeferredValue(
    useBrowser(({ query }) => query?.trim() ?? ""),
  );
  const query = isSearching ? typed : "";
  const { sortBy, sortDescending, showHidden } = settings.use((all) => all);
  const { entries, error, refresh } = useFolder(folder);
  const marks = useMarks();
  const descendants = useDescendants(
    folder,
    isSearching,
    sortBy === "size" || sortBy === "modified",
  );

  const children = useMemo(
    () =>
      sortEntries(
        (entries ?? []).filter(({ hidden }) => showHidden || !hidden),
        sortBy,
        sortDescending,
      ),
    [entries, showHidden, sortBy, sortDescending],
  );

  const matches = useMemo(() => {
    if (!query) return null;
    const isMatch = matcherFor(query);
    const found = [...children, ...descendants.entries]
      .filter(
        ({ name, path }) =>
          isMatch(foldForSearch(name)) &&
          (showHidden || !path.includes("/.", folder.length)),
      )
      .map((entry) => withMarks(entry, marks));
    return sortEntries(found, sortBy, sortDescending);
  }, [
    query,
    children,
    descendants,
    showHidden,
    folder,
    marks,
    sortBy,
    sortDescending,
  ]);

  return {
    folder,
    query,
    shown: matches ?? children,
    hiddenCount: (entries?.length ?? 0) - children.length,
    isLoading: !error && (query ? !descendants.isComplete : entries === null),
    error,
    refresh,
  };
};

export type Listing = ReturnType<typeof useListing>;
