import { isImageName, isPdfName } from "@right-click/workbench/fileKinds";
import { useQuery } from "@tanstack/react-query";
import { Semaphore } from "async-mutex";
import { stopIfCancelled } from "@/files/task";
import type { FileEntry } from "@/files/types";
import { thumbnailBySystem } from "@/viewing/thumbnailBySystem";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

const THUMBNAIL_SIDE = 256;
const MAX_IMAGE_BYTES = 64 * 1024 * 1024;
/** A file that takes longer must not hold up the rest of its folder. */
const TIME_LIMIT_MS = 15_000;

const turns = new Semaphore(2);

const makeThumbnail = async (path: string) => {
  const made =
    isImageName(path) && (await thumbnailBySystem(path, THUMBNAIL_SIDE));
  if (made) return made;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
  try {
    const input = { source: await fileSource(path), maxSide: THUMBNAIL_SIDE };
    return await runTask("makeThumbnail", input, controller.signal);
  } finally {
    clearTimeout(timer);
  }
};

/** A PDF of any size is cheap: only the parts of its first page are read. */
const hasThumbnail = ({ name, size }: FileEntry) =>
  !!size && (isPdfName(name) || (isImageName(name) && size < MAX_IMAGE_BYTES));

/** A small picture of an image or PDF, once the entry's details are known. */
export const useThumbnail = (entry: FileEntry) =>
  useQuery({
    queryKey: ["thumbnail", entry.path, entry.size, entry.modifiedAt],
    queryFn: ({ signal }) =>
      turns.runExclusive(() => {
        // Its row scrolled away while it waited.
        stopIfCancelled(signal);
        return makeThumbnail(entry.path);
      }),
    enabled: hasThumbnail(entry),
    staleTime: Infinity,
    retryOnMount: false,
  }).data;
