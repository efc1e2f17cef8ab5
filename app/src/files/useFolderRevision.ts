import { useEffect, useReducer } from "react";
import { onFileChanges } from "@/files/changes";
import { affects } from "@/files/recentListings";

/** A number that grows whenever the app changes what a folder holds, or on `advance`. */
export const useFolderRevision = (folder: string) => {
  const [revision, advance] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => onFileChanges((changes) => affects(changes, folder) && advance()),
    [folder],
  );
  return { revision, advance };
};
