// Decides, for every reading, which pages go to the server and when.
import type { OcrForm } from "@right-click/common/api/ocr";
import { Mutex, Semaphore } from "async-mutex";
import clamp from "lodash/clamp";
import { inParallel, stopIfCancelled } from "@/files/task";
import { RemoteError } from "@/remote/errors";
import { remoteTools } from "@/remote/remoteTools";
import type { Upload } from "@/remote/types";

/** Some of a document's pages, in the form in which they are sent. */
export interface Part {
  numbers: number[];
  upload: Upload;
  size: number;
  fields?: OcrForm;
}

/** How many files, or parts of one, are being got ready or sent at a time. */
const LANES = 3;
/** All the slots together take 24 s at 2 Mbit/s, which leaves the server 36 s. */
export const SLOT_BYTES = 1_500_000;
const SLOT_COUNT = 4;
export const MAX_PART_BYTES = SLOT_BYTES * SLOT_COUNT;

/** Parts grow while they come back sooner than this, as on a server with many cores. */
const QUICK_MS = 2000;
/** Past this, parts that shared the server could run out of their 60 s. */
const SLOW_MS = 20_000;
const MAX_PAGES_A_PART = 8;

const slots = new Semaphore(SLOT_COUNT);
const turns = new WeakMap<object, Mutex>();
let last = { pageCount: 0, ms: 1 };

/** As many as the last call's speed allows. */
const pagesInNextPart = () =>
  clamp(
    Math.floor(last.pageCount * Math.min(2, QUICK_MS / last.ms)),
    1,
    MAX_PAGES_A_PART,
  );

export const inLanes = <Item, Result>(
  items: Item[],
  signal: AbortSignal,
  work: (item: Item) => Promise<Result>,
) => inParallel(items, LANES, { signal }, work);

/** Jobs on the same file take turns, so that no page is sent twice. */
export const withTurnOn = async (
  file: object,
  signal: AbortSignal,
  work: () => Promise<void>,
) => {
  const turn = turns.get(file) ?? new Mutex();
  turns.set(file, turn);
  // Cancel must not wait for another job's turn, nor for a password.
  await Promise.race([
    turn.runExclusive(() => (signal.aborted ? undefined : work())),
    new Promise((resolve) => signal.addEventListener("abort", resolve)),
  ]);
  stopIfCancelled(signal);
};

/** Hands a file's pages to `read`, as many at a time as the pace allows. */
export const inParts = async (
  [first, ...rest]: number[],
  signal: AbortSignal,
  read: (numbers: number[]) => Promise<void>,
) => {
  // The first page has the server to itself, so that it shows soonest.
  if (first) await read([first]);
  await inLanes([...rest], signal, async () => {
    if (rest.length > 0) await read(rest.splice(0, pagesInNextPart()));
  });
};

/** Sends a part once the calls under way leave room for its bytes. After a slow call, it goes alone. */
export const readPart = (
  { numbers, upload, size, fields }: Part,
  signal: AbortSignal,
) =>
  slots.runExclusive(
    async () => {
      stopIfCancelled(signal);
      const startedAt = Date.now();
      const { layout } = await remoteTools
        .ocr(upload, { signal }, { ...fields, layout: "true" })
        .finally(
          () =>
            (last = { pageCount: numbers.length, ms: Date.now() - startedAt }),
        );
      if (layout?.length !== numbers.length)
        throw new RemoteError("notOurServer");
      return layout.map((page, at) => ({ ...page, number: numbers[at] }));
    },
    last.ms > SLOW_MS
      ? SLOT_COUNT
      : clamp(Math.ceil(size / SLOT_BYTES), 1, SLOT_COUNT),
  );
