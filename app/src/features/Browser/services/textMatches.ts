import { queryOptions } from "@tanstack/react-query";
import { queryClient } from "@/common/queryClient";
import { useBrowser } from "@/navigation/browserStore";
import { useKeptText } from "@/text/kept/keptText";
import { searchKeptText } from "@/text/kept/searchKeptText";

/** Long enough for the screen to catch up with a search that was begun ahead of it. */
const FRESH_MS = 300;

export const textMatchesQuery = (
  query: string,
  folder: string,
  revision: number,
) =>
  queryOptions({
    queryKey: ["textMatches", query, folder, revision],
    queryFn: () => searchKeptText(query, folder),
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
  });

/** The index starts on each key, and so works while the list of names is being drawn. */
export const searchAsTyped = () =>
  useBrowser.subscribe(({ query, folder }, before) => {
    if (!query?.trim() || query === before.query) return;
    const { revision } = useKeptText.getState();
    void queryClient.prefetchQuery({
      ...textMatchesQuery(query.trim(), folder, revision),
      staleTime: 0,
    });
  });
