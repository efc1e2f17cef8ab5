import { sum } from "@right-click/common/layout/lists";
import { aspectOf, type Ribbon } from "@/ocr/ribbon";

/** In line heights: long enough to be worth a message to a thread. */
const BATCH_LENGTH = 40;

/** Shares ribbons out between the threads, and gives each one's reading as it comes. */
export const readInBatches = <Reading>(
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
  return batches.flatMap((batch) => {
    const readings = read(batch);
    return batch.map(async (_, i) => (await readings)[i]);
  });
};
