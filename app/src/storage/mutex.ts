/** Runs work after all earlier work that holds the same name has ended. */
export type Mutex = <T>(name: string, work: () => Promise<T>) => Promise<T>;

const lastInLine = new Map<string, Promise<unknown>>();

export const exclusively: Mutex = async (name, work) => {
  const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
  lastInLine.set(name, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(name) === turn) lastInLine.delete(name);
  }
};
