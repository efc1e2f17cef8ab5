import isEqual from "lodash/isEqual";
import { whileNothingMoves } from "@/files/moves/transaction";

/** Does work on some paths, and again if it failed while one was renamed or moved. */
export const evenIfMoved = async <Result>(
  locate: () => string[],
  work: (paths: string[]) => Promise<Result>,
): Promise<Result> => {
  const paths = locate();
  try {
    return await work(paths);
  } catch (error) {
    // A move is announced only after its file has gone.
    const pathsNow = await whileNothingMoves(async () => locate());
    if (isEqual(pathsNow, paths)) throw error;
    return evenIfMoved(locate, work);
  }
};
