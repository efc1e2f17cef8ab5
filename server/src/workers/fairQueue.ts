/** Runs a job once it is its turn. */
export type Lane = <Result>(job: () => Promise<Result>) => Promise<Result>;

type Turn = { start: () => void; cancel: (reason: unknown) => void };
type LaneState = { waiting: Turn[]; running: number };

/**
 * Shares `slots` between lanes. A free slot goes to the lane with the fewest
 * jobs running, and equals take turns, so a long queue delays only itself.
 */
export const createFairQueue = (slots: number) => {
  /** The lanes that have jobs waiting, least recently served first. */
  const backlog = new Set<LaneState>();
  let freeSlots = slots;

  const startNext = () => {
    if (freeSlots === 0 || backlog.size === 0) return;
    const lane = [...backlog].reduce((best, other) =>
      other.running < best.running ? other : best,
    );
    const turn = lane.waiting.shift();
    backlog.delete(lane);
    if (lane.waiting.length > 0) backlog.add(lane);
    freeSlots -= 1;
    lane.running += 1;
    turn?.start();
  };

  /** Once `signal` aborts, the lane's waiting jobs reject and never start. */
  const openLane = (signal: AbortSignal): Lane => {
    const lane: LaneState = { waiting: [], running: 0 };
    signal.addEventListener("abort", () => {
      backlog.delete(lane);
      for (const turn of lane.waiting.splice(0)) turn.cancel(signal.reason);
    });

    return async (job) => {
      signal.throwIfAborted();
      await new Promise<void>((start, cancel) => {
        lane.waiting.push({ start, cancel });
        backlog.add(lane);
        startNext();
      });
      try {
        return await job();
      } finally {
        freeSlots += 1;
        lane.running -= 1;
        startNext();
      }
    };
  };

  return { openLane };
};
