import type * as Native from "./motion";

const GRAVITY = 9.81;

/** Only Safari has it. */
type Guarded = { requestPermission?: () => Promise<PermissionState> };

export const watchMotion: typeof Native.watchMotion = (onSample) => {
  const listener = ({
    accelerationIncludingGravity: push,
  }: DeviceMotionEvent) =>
    onSample(Math.hypot(push?.x ?? 0, push?.y ?? 0, push?.z ?? 0) / GRAVITY);
  addEventListener("devicemotion", listener);
  return () => removeEventListener("devicemotion", listener);
};

export const mayWatchMotion: typeof Native.mayWatchMotion = async () =>
  "DeviceMotionEvent" in globalThis &&
  (await (DeviceMotionEvent as Guarded).requestPermission?.()) !== "denied";
