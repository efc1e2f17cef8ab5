import { Mutex } from "async-mutex";
import clamp from "lodash/clamp";

/** Parts grow while they come back sooner than this, as on a server with many cores. */
const QUICK_MS = 2000;
/** Past this, parts that shared the server could run out of their 60 s. */
const SLOW_MS = 20_000;
const MAX_PAGES_A_PART = 8;

/** Learns from each part how large the next may be, and whether it must go alone. */
export const createPace = () => {
  const alone = new Mutex();
  let pagesAPart = 1;
  let lastMs = 0;

  /** A call that gives null found its part too much. */
  const send = <Result>(
    pageCount: number,
    call: () => Promise<Result | null>,
  ) => {
    const timed = async () => {
      const startedAt = Date.now();
      const result = await call();
      lastMs = Date.now() - startedAt;
      const fitting = result ? Math.floor((pageCount * QUICK_MS) / lastMs) : 1;
      pagesAPart = clamp(fitting, 1, Math.min(pageCount * 2, MAX_PAGES_A_PART));
      return result;
    };
    return lastMs > SLOW_MS ? alone.runExclusive(timed) : timed();
  };

  return { send, pagesAPart: () => pagesAPart };
};
