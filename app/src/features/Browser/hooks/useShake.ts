import { useEffect, useEffectEvent } from "react";
import { createShakeDetector } from "@/features/Browser/services/shakeDetector";
import { watchMotion } from "@/hooks/motion";

export const useShake = (isActive: boolean, onShake: () => void) => {
  const answer = useEffectEvent(onShake);

  useEffect(() => {
    if (!isActive) return;
    const completesShake = createShakeDetector();
    return watchMotion(
      (force) => completesShake(force, Date.now()) && answer(),
    );
  }, [isActive]);
};
