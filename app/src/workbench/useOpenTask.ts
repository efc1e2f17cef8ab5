import { useEffect, useState } from "react";

type Outcome<Result> = { path: string; data?: Result; error?: unknown };

/** Keeps a file open in the workbench for as long as a component shows it. */
export const useOpenTask = <Result>(
  path: string,
  open: (path: string, signal: AbortSignal) => Promise<Result>,
): Outcome<Result> => {
  const [outcome, setOutcome] = useState<Outcome<Result>>();

  useEffect(() => {
    const controller = new AbortController();
    open(path, controller.signal).then(
      (data) => setOutcome({ path, data }),
      (error: unknown) => {
        if (!controller.signal.aborted) setOutcome({ path, error });
      },
    );
    return () => controller.abort();
  }, [path, open]);

  return outcome?.path === path ? outcome : { path };
};
