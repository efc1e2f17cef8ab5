import { stopIfCancelled, withLifetime } from "@/files/task";
import { openReading, type Reading } from "@/text/reading/reading";

interface Shared {
  opening: Promise<Reading>;
  reading?: Reading;
  holders: number;
  life: AbortController;
}

const share = (path: string): Shared => {
  const life = new AbortController();
  return { opening: openReading(path, life.signal), holders: 0, life };
};

const held = new Map<string, Shared>();

export const heldReading = (path: string) => held.get(path)?.reading;

/**
 * Screens and jobs on one file share its reading, each until its signal
 * aborts. When the last lets go, the file's password goes too.
 */
export const holdReading = async (path: string, signal: AbortSignal) => {
  stopIfCancelled(signal);
  const known = held.get(path);
  const shared: Shared =
    known && known.reading?.isCurrent() !== false ? known : share(path);
  held.set(path, shared);
  shared.holders++;
  signal.addEventListener("abort", () => {
    if (--shared.holders > 0) return;
    shared.life.abort();
    if (held.get(path) === shared) held.delete(path);
  });
  return (shared.reading = await shared.opening);
};

/** Runs work with a file's reading, and a signal that aborts once the work ends. */
export const withReading = <Result>(
  path: string,
  cancelled: AbortSignal | undefined,
  work: (reading: Reading, signal: AbortSignal) => Promise<Result>,
) =>
  withLifetime(cancelled, async (signal) =>
    work(await holdReading(path, signal), signal),
  );
