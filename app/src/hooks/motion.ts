import { Accelerometer } from "expo-sensors";

const SAMPLE_MS = 50;

/** Reports the device's acceleration in g, gravity included, until the returned function is called. */
export const watchMotion = (
  onSample: (force: number) => void,
): (() => void) => {
  Accelerometer.setUpdateInterval(SAMPLE_MS);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    onSample(Math.hypot(x, y, z)),
  );
  return () => subscription.remove();
};

/** Call it from a press. A phone's accelerometer needs no permission. */
export const mayWatchMotion = async (): Promise<boolean> => true;
