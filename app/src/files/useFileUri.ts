import { useEffect, useState } from "react";
import { exposeFile } from "@/files/expose";
import { platformFiles } from "@/files/volumes/platformFiles";

type Outcome = { path: string; uri: string | null; error: Error | null };

const PENDING = { uri: null, error: null };

/** A URI for showing a file, valid while the component is mounted. */
export const useFileUri = (path: string): Omit<Outcome, "path"> => {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    let isCurrent = true;
    let release: (() => void) | undefined;
    exposeFile(path).then(
      (file) => {
        if (!isCurrent) return;
        const lease = platformFiles.toUri(file);
        release = lease.release;
        setOutcome({ path, uri: lease.uri, error: null });
      },
      (error: Error) => isCurrent && setOutcome({ path, uri: null, error }),
    );
    return () => {
      isCurrent = false;
      release?.();
    };
  }, [path]);

  return outcome?.path === path ? outcome : PENDING;
};
