import type { OcrForm } from "@right-click/common/api/ocr";
import type { PageLayout } from "@right-click/common/page/layout";
import { stopIfCancelled } from "@/files/task";
import type { Task } from "@/files/types";
import { isRemoteError, type RemoteError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import { drainInLanes } from "@/text/reading/lanes";
import { createPace } from "@/text/reading/pace";
import { openParts } from "@/text/reading/parts";
import { isFinished, isRead, type Reading } from "@/text/reading/reading";

/** Pages to read again. Each leaves the set once it is done, so Retry goes on. */
export interface Rereading {
  numbers: Set<number>;
  hints: Pick<OcrForm, "language" | "rotation">;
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

const unreadPage = (
  number: number,
  { code, message }: RemoteError,
): PageLayout => ({
  number,
  width: 0,
  height: 0,
  rotation: 0,
  blocks: [],
  failure: { code, message },
});

const unreadNumbers = ({ state }: Reading) =>
  state
    .getState()
    .summaries.flatMap((summary, index) => (isRead(summary) ? [] : index + 1));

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
  again?: Rereading,
) => {
  const { engine } = await remoteTools.check();
  const parts = await openParts(reading, signal);
  const { pageCount } = parts;
  await reading.begin(pageCount, engine);

  const waiting = again?.numbers ?? new Set(unreadNumbers(reading));
  const queue = [...waiting];
  const report = trackProgress(reading, again ? waiting.size : pageCount);
  const pace = createPace();
  let firstRefusal: RemoteError | undefined;

  const save = async (page: PageLayout) => {
    // A failure must not take the place of the text that a page already has.
    if (again && page.failure) throw new Error(page.failure.message);
    await reading.savePage(page);
    waiting.delete(page.number);
    report(waiting.size);
  };

  const readTogether = async (numbers: number[]) => {
    try {
      return await parts.read(numbers, again?.hints);
    } catch (error) {
      const mayPassAlone =
        isPageError(error) || isRemoteError(error, "timeout");
      if (numbers.length > 1 && mayPassAlone) return null;
      if (!isPageError(error)) throw error;
      firstRefusal ??= error;
      return [unreadPage(numbers[0], error)];
    }
  };

  const read = async (numbers: number[]) => {
    const pages = await pace.send(numbers.length, () => readTogether(numbers));
    if (pages) for (const page of pages) await save(page);
    else for (const number of numbers) await read([number]);
  };

  const readNext = () => read(queue.splice(0, pace.pagesAPart()));
  report(waiting.size);
  // The first page has the server to itself, so that it shows soonest.
  await readNext();
  await drainInLanes(queue, readNext);
  if (firstRefusal && !isFinished(reading.state.getState())) throw firstRefusal;
};

const whenCancelled = (signal: AbortSignal) =>
  new Promise((resolve) => signal.addEventListener("abort", resolve));

/** Reads the pages that still need it. `signal` must abort once the work is over. */
export const readPages = async (
  reading: Reading,
  { signal, onProgress }: Required<Task>,
  again?: Rereading,
) => {
  const { turn, state } = reading;
  // A job that waits for its turn shows how far the one before it has come.
  const stopWatching = state.subscribe(
    ({ progress }) => progress && onProgress(progress.done / progress.total),
  );
  const work = turn.runExclusive(async () => {
    stopIfCancelled(signal);
    if (!again && isFinished(state.getState())) return;
    await readInParts(reading, signal, again).finally(() =>
      state.setState({ progress: undefined }),
    );
  });
  // Cancel must not wait for another job's turn, nor for a password.
  await Promise.race([work, whenCancelled(signal)]).finally(stopWatching);
  stopIfCancelled(signal);
};
