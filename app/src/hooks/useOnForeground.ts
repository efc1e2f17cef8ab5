import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls back each time the user returns to the app. */
export const useOnForeground = (onForeground: () => void) => {
  const answer = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && answer(),
    );
    return () => subscription.remove();
  }, []);
};
