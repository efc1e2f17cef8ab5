import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { followPath, watchFiles } from "@/files/changes";
import { useMarks, withMarks } from "@/files/marks";
import { isInTrash, nameOf } from "@/files/paths";
import { statEntry } from "@/files/read";
import type { FileEntry } from "@/files/types";

const movedTo = (entry: FileEntry, path: string | null) =>
  path === null || isInTrash(path)
    ? []
    : { ...entry, path, name: nameOf(path) };

/**
 * One of a run of files, followed through renames and moves. When it is
 * deleted the next takes its place, and with none left it is undefined.
 */
export const useShownFile = (first: FileEntry, siblings: FileEntry[]) => {
  const [files, setFiles] = useState(siblings);
  const [wanted, setWanted] = useState(() =>
    siblings.findIndex(({ path }) => path === first.path),
  );
  const index = Math.min(wanted, files.length - 1);
  const listed = files.at(index);
  const marks = useMarks();

  useEffect(
    () =>
      watchFiles((changes) =>
        setFiles((all) =>
          all.flatMap((file) => movedTo(file, followPath(file.path, changes))),
        ),
      ),
    [],
  );

  const { data: current } = useQuery({
    queryKey: ["entry", listed?.path],
    queryFn: () => (listed ? statEntry(listed.path) : null),
    gcTime: 0,
  });

  return {
    entry: listed && withMarks(current ?? listed, marks),
    index,
    count: files.length,
    step: (by: number) => files[index + by] && setWanted(index + by),
  };
};
