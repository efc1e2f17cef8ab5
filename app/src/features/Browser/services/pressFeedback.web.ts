import type * as Native from "./pressFeedback";

/** The finger's lift would otherwise click whatever has opened under it. */
export const acknowledgeHold: typeof Native.acknowledgeHold = () => {
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };
  addEventListener(
    "touchend",
    (event) => event.cancelable && event.preventDefault(),
    options,
  );
  addEventListener("pointerdown", () => listeners.abort(), options);
};
