import { limits } from "@right-click/common/api/limits";
import { ApiError } from "@/apiError";

/** Counts an upload's bytes as they arrive; throws when there is no room. */
export type HoldBytes = (count: number) => void;

/** What the server holds at once. Past either, callers are told to retry. */
export const capacity = { requests: 32, uploadBytes: limits.fileBytes * 1.5 };

const busy = () =>
  new ApiError("busy", "The server is busy. Try again in a moment.");

export const createAdmission = () => {
  const held = { requests: 0, uploadBytes: 0 };

  /**
   * Lets a request in, until `ended` aborts. It takes a place only once its
   * upload is whole, so slow senders keep nobody out.
   */
  return (ended: AbortSignal) => {
    const own = { requests: 0, uploadBytes: 0 };
    const checkRoom = (kind: keyof typeof held, count: number) => {
      ended.throwIfAborted();
      if (held[kind] + count > capacity[kind]) throw busy();
    };
    const take = (kind: keyof typeof held, count: number) => {
      checkRoom(kind, count);
      held[kind] += count;
      own[kind] += count;
    };

    checkRoom("requests", 1);
    ended.addEventListener("abort", () => {
      held.requests -= own.requests;
      held.uploadBytes -= own.uploadBytes;
    });
    const holdBytes: HoldBytes = (count) => take("uploadBytes", count);
    return { holdBytes, takePlace: () => take("requests", 1) };
  };
};
