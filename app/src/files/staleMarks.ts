import { markedPaths, unmark } from "@/files/marks";
import { journal } from "@/files/moves/journal";
import { whileNothingMoves } from "@/files/moves/transaction";
import { isWithin } from "@/files/paths";
import { CALLS_AT_ONCE, exists } from "@/files/read";
import { inParallel } from "@/files/task";

const goneAmong = async (paths: string[]) => {
  const found = await inParallel(paths, CALLS_AT_ONCE, {}, exists);
  return paths.filter((_, at) => !found[at]);
};

/** Drops the locks and icons, anywhere under a folder, of items that another app took away. */
export const dropStaleMarks = async (folder: string) => {
  const gone = await goneAmong(
    markedPaths().filter((path) => isWithin(path, folder)),
  );
  if (gone.length === 0) return;
  await whileNothingMoves(async () => {
    // An interrupted move has yet to take its marks along.
    if ((await journal.ids()).length === 0) await unmark(await goneAmong(gone));
  });
};
