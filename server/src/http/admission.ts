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

  /** Takes a place for one request, until `ended` aborts. */
  return (ended: AbortSignal): HoldBytes => {
    ended.throwIfAborted();
    if (held.requests >= capacity.requests) throw busy();
    let ownBytes = 0;
    held.requests += 1;
    ended.addEventListener("abort", () => {
      held.requests -= 1;
      held.uploadBytes -= ownBytes;
    });

    return (count) => {
      ended.throwIfAborted();
      if (held.uploadBytes + count > capacity.uploadBytes) throw busy();
      held.uploadBytes += count;
      ownBytes += count;
    };
  };
};
