import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { watchFiles } from "@/files/changes";
import { recheckAccess, useSources } from "@/files/sources";
import { listTrash } from "@/files/trash";

/** What the trash of every open source holds, kept current. */
export const useTrash = () => {
  const roots = useSources()
    .filter(({ access }) => access === "granted")
    .map(({ root }) => root);
  const query = useQuery({
    queryKey: ["trash", roots],
    queryFn: () =>
      listTrash(roots).catch(async (error: unknown) => {
        // A drive that has gone lapses, and the others are then listed without it.
        await Promise.all(roots.map(recheckAccess));
        throw error;
      }),
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => watchFiles(() => void refetch()), [refetch]);
  return query;
};
