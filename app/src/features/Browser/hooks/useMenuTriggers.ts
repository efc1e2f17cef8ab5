import { type MouseEvent, useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import type { Selection } from "@/actions/types";
import {
  openSheet,
  type Point,
  prepareSheet,
  type Sheet,
  useSheet,
} from "@/common/sheet/sheetStore";
import { acknowledgeHold } from "@/features/Browser/services/pressFeedback";
import { browserMenu } from "@/features/Browser/services/selections";
import { settings } from "@/storage/settings";

interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
  pointerType: PointerType;
}

const LONG_PRESS_MS = 400;
/** By now a press is neither a tap nor a scroll, so the menu is worth laying out. */
const PREPARE_MS = 180;

/** Long-press, two-finger tap and right-click over a whole list. `selectionAt` must keep its identity. */
export const useMenuTriggers = (selectionAt: (point: Point) => Selection) => {
  const hasTwoFingerTap = settings.use(
    ({ fallbackTrigger }) => fallbackTrigger === "twoFingerTap",
  );

  const gesture = useMemo(() => {
    let prepared: Sheet | null = null;
    const menuFor = (touch: Touch) =>
      browserMenu(
        selectionAt(touch),
        touch.pointerType === PointerType.MOUSE
          ? { x: touch.absoluteX, y: touch.absoluteY }
          : undefined,
      );
    const open = (sheet: Sheet) => {
      openSheet(sheet);
      acknowledgeHold();
    };

    let timer: ReturnType<typeof setTimeout> | undefined;
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .onBegin((touch) => {
        timer = setTimeout(
          () =>
            useSheet.getState().isOpen ||
            prepareSheet((prepared = menuFor(touch))),
          PREPARE_MS,
        );
      })
      .onStart((touch) => {
        clearTimeout(timer);
        open(prepared ?? menuFor(touch));
      })
      .onFinalize(() => {
        clearTimeout(timer);
        prepared = null;
      });

    const twoFingerTap = Gesture.Tap()
      .runOnJS(true)
      .enabled(hasTwoFingerTap)
      .minPointers(2)

      .onStart((touch) => open(menuFor(touch)));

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
