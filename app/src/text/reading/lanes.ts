const LANE_COUNT = 3;

/**
 * Empties a queue with a few steps under way at once. After a failure no step
 * starts, and those under way are waited for, so their work is not lost.
 */
export const drainInLanes = async (
  queue: unknown[],
  step: () => Promise<void>,
) => {
  const failures: unknown[] = [];
  const lane = async () => {
    while (queue.length > 0 && failures.length === 0)
      await step().catch((error: unknown) => failures.push(error));
  };
  await Promise.all(Array.from({ length: LANE_COUNT }, lane));
  if (failures.length > 0) throw failures[0];
};
