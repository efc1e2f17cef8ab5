/* In place of `runTask.ts`. Each test says what the tasks answer. */

export const runTask = jest.fn();
export const openTask = jest.fn();
export const lastWorker = { hasEnded: false };

export const openChangingTask = async (...call) => {
  lastWorker.hasEnded = false;
  return {
    result: await openTask(...call),
    hasEnded: () => lastWorker.hasEnded,
  };
};
