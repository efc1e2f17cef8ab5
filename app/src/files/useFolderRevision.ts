import debounce from "lodash/debounce";
import { useEffect, useReducer } from "react";
import { watchFiles } from "@/files/changes";
import { affects } from "@/files/recentListings";

/** A script changes file after file, and listing its folder after each would take most of its time. */
const QUIET_MS = 500;
const BURST = { leading: true, maxWait: 10_000 };

/** A number that grows whenever the app changes what a folder holds, or on `advance`. */
export const useFolderRevision = (folder: string) => {
  const [revision, advance] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const advanceSoon = debounce(advance, QUIET_MS, BURST);
    return watchFiles((changes) => affects(changes, folder) && advanceSoon());
  }, [folder]);
  return { revision, advance };
};
