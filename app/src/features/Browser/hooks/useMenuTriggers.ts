import { type MouseEvent, useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { openSheet, type Point } from "@/common/sheet/sheetStore";
import { createMenuHold } from "@/features/Browser/services/menuHold";
import { browserMenu } from "@/features/Browser/services/selections";
import type { Selection } from "@/files/selection";
import { settings } from "@/storage/settings";

interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
  pointerType: PointerType;
}

const LONG_PRESS_MS = 400;

/** Long-press, two-finger tap and right-click over a whole list. `selectionAt` must keep its identity. */
export const useMenuTriggers = (selectionAt: (point: Point) => Selection) => {
  const hasTwoFingerTap = settings.use(
    ({ fallbackTrigger }) => fallbackTrigger === "twoFingerTap",
  );

  const gesture = useMemo(() => {
    const hold = createMenuHold((touch: Touch) =>
      browserMenu(
        selectionAt(touch),
        touch.pointerType === PointerType.MOUSE
          ? { x: touch.absoluteX, y: touch.absoluteY }
          : undefined,
      ),
    );
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onBegin(hold.begin)
      .onStart(hold.open)
      .onFinalize(hold.end);
    const twoFingerTap = Gesture.Tap()
      .runOnJS(true)
      .enabled(hasTwoFingerTap)
      .minPointers(2)
      .onStart(hold.open);
    return Gesture.Race(longPress, twoFingerTap);
  }, [selectionAt, hasTwoFingerTap]);

  const onContextMenu = (event: MouseEvent<HTMLElement>) => {
    event.preventDefault();
    // Android's browsers also send this for a held finger, which is the long-press's to answer.
    if ((event.nativeEvent as PointerEvent).pointerType === "touch") return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const { clientX: x, clientY: y } = event;
    openSheet(browserMenu(selectionAt({ x: x - left, y: y - top }), { x, y }));
  };

  return { gesture, onContextMenu };
};
