import { AppState } from "react-native";
import { isRemoteError } from "@/remote/errors";

/** Time for Wi-Fi to wake, or for the system to put up its question. */
const SETTLE_MS = 1000;

const isAway = () => ["background", "inactive"].includes(AppState.currentState);

const settle = () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS));

const untilInFront = () =>
  new Promise<void>((resolve) => {
    if (!isAway()) return resolve();
    const watch = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      watch.remove();
      resolve();
    });
  });

/**
 * A phone cuts the connections of an app that is not in front, so such a call
 * is made again once the user is back. `mayBeAsked` is for a call at which iOS
 * may ask for Local Network access: it can fail before the question shows.
 */
export const againInFront = async <Result>(
  call: () => Promise<Result>,
  mayBeAsked = false,
): Promise<Result> => {
  let wasAway = isAway();
  const watch = AppState.addEventListener("change", () => (wasAway = true));
  try {
    return await call();
  } catch (error) {
    const isCut = isRemoteError(error, "unreachable", "offline", "timeout");
    const isRefused = mayBeAsked && isRemoteError(error, "unreachable");
    if (!(isCut && wasAway) && !isRefused) throw error;
  } finally {
    watch.remove();
  }
  if (mayBeAsked) await settle();
  await untilInFront();
  await settle();
  return againInFront(call);
};
