import { DeviceMotion } from "expo-sensors";
import { useEffect, useEffectEvent } from "react";
import { createShakeDetector } from "@/features/Browser/services/shakeDetector";

const SAMPLE_MS = 50;

export const useShake = (isActive: boolean, onShake: () => void) => {
  const answer = useEffectEvent(onShake);

  useEffect(() => {
    if (!isActive) return;
    const completesShake = createShakeDetector();
    DeviceMotion.setUpdateInterval(SAMPLE_MS);
    const subscription = DeviceMotion.addListener(
      ({ accelerationIncludingGravity: push }) => {
        if (
          push &&
          completesShake(Math.hypot(push.x, push.y, push.z), Date.now())
        )
          answer();
      },
    );
    return () => subscription.remove();
  }, [isActive]);
};
