import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { closeSheet } from "@/common/sheet/sheetStore";

const SPRING = { duration: 250, dampingRatio: 1 };
const CLOSE_MS = 160;
const SHEET_RISE = 120;
const POPUP_RISE = -6;
/** A drag dismisses if, at its speed, it would pass this many points in a tenth of a second. */
const DISMISS_DISTANCE = 100;

export const useSheetMotion = (isOpen: boolean, isPopup: boolean) => {
  const hidden = useSharedValue(1);
  const dragged = useSharedValue(0);

  useEffect(() => {
    if (!isOpen) return;
    hidden.set(withSpring(0, SPRING));
    return () => {
      hidden.set(withTiming(1, { duration: CLOSE_MS }));
    };
  }, [isOpen, hidden]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
          if (translationY + velocityY / 10 > DISMISS_DISTANCE) closeSheet();
          else dragged.set(withSpring(0, SPRING));
        }),
    [dragged],
  );

  const rise = isPopup ? POPUP_RISE : SHEET_RISE;
  return {
    drag,
    backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - hidden.get() })),
    panelStyle: useAnimatedStyle(() => ({
      opacity: Math.min(1, 3 * (1 - hidden.get())),
      transform: [{ translateY: hidden.get() * rise + dragged.get() }],
    })),
  };
};
