import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { closeSheet, useSheet } from "@/common/sheet/sheetStore";

const SPRING = { duration: 250, dampingRatio: 1 };
/** A spring sets off slowly, so it starts with the sheet already in sight. */
const FIRST_FRAME = 0.8;
const CLOSE_MS = 160;
const SHEET_RISE = 120;
const POPUP_RISE = -6;
/** A drag dismisses if, at its speed, it would pass this many points in a tenth of a second. */
const DISMISS_DISTANCE = 100;

export const useSheetMotion = (isPopup: boolean) => {
  const hidden = useSharedValue(1);
  const dragged = useSharedValue(0);

  // It follows the store itself, so that the first frame waits for no render.
  useEffect(() => {
    const enter = () => {
      dragged.set(0);
      hidden.set(FIRST_FRAME);
      hidden.set(withSpring(0, SPRING));
    };
    if (useSheet.getState().isOpen) enter();
    return useSheet.subscribe(({ isOpen }, before) => {
      if (isOpen === before.isOpen) return;
      if (isOpen) return enter();
      hidden.set(withTiming(1, { duration: CLOSE_MS }));
    });
  }, [hidden, dragged]);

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
