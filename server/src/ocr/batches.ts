import { sum } from "@right-click/common/layout/lists";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";

/** In line heights: long enough to be worth a message to a thread. */
const BATCH_LENGTH = 40;

/** Shares ribbons out between the threads. Readings come in the ribbons' order. */
export const readInBatches = async <Reading>(
  ribbons: Ribbon[],
  threadCount: number,
  read: (batch: Ribbon[]) => Promise<Reading[]>,
) => {
  const batches: Ribbon[][] = [];
  let left = sum(ribbons, aspectOf);
  let room = 0;
  for (const ribbon of ribbons) {
    if (room <= 0) {
      batches.push([]);
      // Batches shrink towards the end, so that the threads finish together.
      room = Math.min(BATCH_LENGTH, left / threadCount / 2);
    }
    batches[batches.length - 1].push(ribbon);
    room -= aspectOf(ribbon);
    left -= aspectOf(ribbon);
  }
  return (await Promise.all(batches.map(read))).flat();
};
