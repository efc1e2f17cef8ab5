import { useEffect, useEffectEvent } from "react";
import type * as Native from "./useOnForeground";

/** On a computer the app often stays in sight while another window is used. */
export const useOnForeground: typeof Native.useOnForeground = (
  onForeground,
) => {
  const answer = useEffectEvent(onForeground);
  useEffect(() => {
    const listener = () => answer();
    addEventListener("focus", listener);
    return () => removeEventListener("focus", listener);
  }, []);
};
