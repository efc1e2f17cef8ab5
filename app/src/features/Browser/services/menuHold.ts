import {
  openSheet,
  prepareSheet,
  type Sheet,
  useSheet,
} from "@/common/sheet/sheetStore";
import { acknowledgeHold } from "@/features/Browser/services/pressFeedback";

/** By now most taps have ended and a scroll has begun, so the menu is worth laying out. */
const PREPARE_MS = 100;

/**
 * Lays the menu out while a finger is still down, so that it opens at once.
 * It lives apart from the gestures, whose callbacks Babel gives copies of their variables.
 */
export const createMenuHold = <Touch>(menuFor: (touch: Touch) => Sheet) => {
  let prepared: Sheet | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const prepare = (touch: Touch) => {
    if (useSheet.getState().isOpen) return;
    prepared = menuFor(touch);
    prepareSheet(prepared);
  };

  const end = () => {
    clearTimeout(timer);
    prepared = null;
  };

  return {
    begin: (touch: Touch) => {
      timer = setTimeout(() => prepare(touch), PREPARE_MS);
    },
    open: (touch: Touch) => {
      openSheet(prepared ?? menuFor(touch));
      acknowledgeHold();
      end();
    },
    end,
  };
};
