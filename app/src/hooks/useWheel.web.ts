import { useEffect, useEffectEvent } from "react";
import type * as Native from "./useWheel";

export const useWheel: typeof Native.useWheel = (view, onWheel) => {
  const report = useEffectEvent(onWheel);

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const { clientX, clientY, deltaX, deltaY, ctrlKey, metaKey } = event;
      report({
        x: clientX - left,
        y: clientY - top,
        deltaX,
        deltaY,
        isZoom: ctrlKey || metaKey,
      });
    };
    // React's own listener is passive, so the browser would zoom the whole app too.
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, [view]);
};
