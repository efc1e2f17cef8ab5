import { useEffect } from "react";

/** Has the browser ask before the tab is closed or reloaded. */
export const useCloseWarning = (isOn: boolean) =>
  useEffect(() => {
    if (!isOn) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [isOn]);
