/** Runs a job once it is its turn and `slots` (one by default) are free. */
export type Lane = <Result>(
  job: () => Promise<Result>,
  slots?: number,
) => Promise<Result>;

type Turn = {
  slots: number;
  start: () => void;
  cancel: (reason: unknown) => void;
};
type LaneState = { waiting: Turn[]; slotsHeld: number };

/**
 * Shares slots between lanes. The lane that holds the fewest goes next, and
 * equals take turns, so a long queue delays only itself.
 */
export const createFairQueue = (slotCount: number) => {
  /** The lanes that have jobs waiting, least recently served first. */
  const backlog = new Set<LaneState>();
  let freeSlots = slotCount;

  const startWhatFits = () => {
    while (backlog.size > 0) {
      const lane = [...backlog].reduce((best, other) =>
        other.slotsHeld < best.slotsHeld ? other : best,
      );
      const [turn] = lane.waiting;
      if (turn.slots > freeSlots) return;
      lane.waiting.shift();
      backlog.delete(lane);
      if (lane.waiting.length > 0) backlog.add(lane);
      freeSlots -= turn.slots;
      lane.slotsHeld += turn.slots;
      turn.start();
    }
  };

  /** Once `signal` aborts, the lane's waiting jobs reject and never start. */
  const openLane = (signal: AbortSignal): Lane => {
    const lane: LaneState = { waiting: [], slotsHeld: 0 };
    signal.addEventListener("abort", () => {
      backlog.delete(lane);
      for (const turn of lane.waiting.splice(0)) turn.cancel(signal.reason);
      startWhatFits();
    });

    return async (job, slots = 1) => {
      signal.throwIfAborted();
      await new Promise<void>((start, cancel) => {
        lane.waiting.push({ slots, start, cancel });
        backlog.add(lane);
        startWhatFits();
      });
      try {
        return await job();
      } finally {
        freeSlots += slots;
        lane.slotsHeld -= slots;
        startWhatFits();
      }
    };
  };

  return { openLane };
};
