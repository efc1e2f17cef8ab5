import isEqual from "lodash/isEqual";
import { exclusively } from "@/storage/mutex";
import { documentAt } from "@/text/kept/keptText";
import { withReading } from "@/text/reading/holdReading";
import { isRead, type Reading } from "@/text/reading/reading";

/** Notes what a copy was made from, so that a later run does not make it again. */
export const noteCopy = async (path: string, { id, state }: Reading) => {
  const { summaries, password } = state.getState();
  if (password !== undefined || !summaries.every(isRead)) return;
  await withReading(path, undefined, ({ save }) =>
    save([], { originalId: id }),
  );
};

/** Each page's words, in an order that no layout changes. */
const wordsIn = ({ state }: Reading) =>
  state.getState().summaries.map((page) => page?.text.match(/\S+/g)?.sort());

const isUnnotedCopy = (path: string, original: Reading, signal: AbortSignal) =>
  withReading(path, signal, async (copy) => {
    const isOlder =
      (copy.file.modifiedAt ?? "") < (original.file.modifiedAt ?? "");
    if (isOlder || documentAt(path)?.originalId) return false;
    await copy.keepOwnText();
    return isEqual(wordsIn(copy), wordsIn(original));
  });

/** Saves a copy, unless the app closed between saving one at `path` and noting it. */
export const saveCopyOnce = (
  path: string,
  original: Reading,
  save: () => Promise<string>,
  signal: AbortSignal,
) =>
  exclusively(`copy-${path}`, async () => {
    const isThere = await isUnnotedCopy(path, original, signal).catch(
      () => false,
    );
    const saved = isThere ? path : await save();
    await noteCopy(saved, original);
    return saved;
  });
