import { useEffect, useEffectEvent } from "react";
import { onBackButton } from "@/hooks/backButton";

/** While active, answers Android's or the web browser's Back. */
export const useBackHandler = (isActive: boolean, onBack: () => void) => {
  const answer = useEffectEvent(onBack);
  useEffect(
    () => (isActive ? onBackButton(() => answer()) : undefined),
    [isActive],
  );
};
