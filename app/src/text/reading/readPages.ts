import type { OcrForm } from "@right-click/common/api/ocr";
import { emptyPage } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Task } from "@/files/types";
import { isRemoteError, type RemoteError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import { openParts } from "@/text/reading/parts";
import { isFinished, isRead, type Reading } from "@/text/reading/reading";
import { inParts, withTurnOn } from "@/text/reading/scheduler";

/** Pages to read again. Each leaves the set once it is done, so Retry goes on. */
export interface Rereading {
  numbers: Set<number>;
  hints: Pick<OcrForm, "language" | "rotation">;
}

export interface ReadOptions {
  again?: Rereading;
  /** Pages that hold their own text stay on the device, though the server lays them out better. */
  trustsOwnText?: boolean;
}

/** A refusal that is about one page, and so leaves the others worth sending. */
const isPageError = (error: unknown): error is RemoteError =>
  isRemoteError(
    error,
    "damaged_file",
    "page_too_large",
    "unreadable_script",
    "internal_error",
  );

/** A page that failed is tried by every job, since the fault may have passed. */
const wantedPages = (
  { state }: Reading,
  { again, trustsOwnText }: ReadOptions,
) =>
  again?.numbers ??
  new Set(
    state.getState().summaries.flatMap((summary, at) => {
      const isWanted = summary?.isOwnText
        ? !trustsOwnText || summary.needsReading
        : !isRead(summary) && !summary?.text;
      return isWanted ? at + 1 : [];
    }),
  );

export const needsServer = (reading: Reading, options: ReadOptions) =>
  reading.state.getState().summaries.length === 0 ||
  wantedPages(reading, options).size > 0;

const trackProgress = ({ state }: Reading, total: number) => {
  const startedAt = Date.now();
  let readNow = 0;
  return (waiting: number) => {
    const msAPage = (Date.now() - startedAt) / readNow++;
    const secondsLeft = readNow > 2 ? (waiting * msAPage) / 1000 : undefined;
    state.setState({ progress: { done: total - waiting, total, secondsLeft } });
  };
};

const readInParts = async (
  reading: Reading,
  signal: AbortSignal,
  options: ReadOptions,
) => {
  const { again } = options;
  const { engine } = await remoteTools.check();
  const { pageCount, read } = await openParts(reading, signal, again?.hints);
  await reading.save([], { pageCount, engine });

  const waiting = wantedPages(reading, options);
  const report = trackProgress(reading, again ? waiting.size : pageCount);
  let firstRefusal: RemoteError | undefined;

  const keep = async (page: PageLayout) => {
    if (again && page.failure) throw new Error(page.failure.message);
    // Neither a failure nor a late reply may take the place of good or corrected text.
    const old = reading.state.getState().summaries[page.number - 1];
    const isSettled = isRead(old) && (page.failure || !old?.isOwnText);
    if (again || !isSettled) await reading.save([page]);
    waiting.delete(page.number);
    report(waiting.size);
  };

  const readOrSplit = async (numbers: number[]) => {
    const pages = await read(numbers).catch((error: unknown) => {
      const mayPassAlone =
        isPageError(error) || isRemoteError(error, "timeout");
      if (numbers.length > 1 && mayPassAlone) return null;
      if (!isPageError(error)) throw error;
      firstRefusal ??= error;
      const { code, message } = error;
      return [{ ...emptyPage(numbers[0]), failure: { code, message } }];
    });
    if (pages) for (const page of pages) await keep(page);
    else for (const number of numbers) await readOrSplit([number]);
  };

  report(waiting.size);
  await inParts([...waiting], signal, readOrSplit);
  if (firstRefusal && !isFinished(reading.state.getState())) throw firstRefusal;
};

/** Reads the pages that still need it. `signal` must abort once the work is over. */
export const readPages = async (
  reading: Reading,
  { signal, onProgress }: Required<Task>,
  options: ReadOptions,
) => {
  const { state } = reading;
  // A job that waits for its turn shows how far the one before it has come.
  const stopWatching = state.subscribe(
    ({ progress }) => progress && onProgress(progress.done / progress.total),
  );
  await withTurnOn(reading, signal, async () => {
    if (!needsServer(reading, options)) return;
    await readInParts(reading, signal, options).finally(() =>
      state.setState({ progress: undefined }),
    );
  }).finally(stopWatching);
};
