import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { onFileChanges } from "@/files/changes";
import { useSources } from "@/files/sources";
import { listTrash } from "@/files/trash";

/** What the trash of every open source holds, kept current. */
export const useTrash = () => {
  const roots = useSources()
    .filter(({ access }) => access === "granted")
    .map(({ root }) => root);
  const query = useQuery({
    queryKey: ["trash", roots],
    queryFn: () => listTrash(roots),
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => onFileChanges(() => void refetch()), [refetch]);
  return query;
};
