import { type RefObject, useEffect } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** Moves the focus into a sheet as it opens. */
export const useSheetFocus = (
  panel: RefObject<View | null>,
  isOpen: boolean,
): void =>
  useEffect(() => {
    if (isOpen && panel.current)
      AccessibilityInfo.sendAccessibilityEvent(panel.current, "focus");
  }, [panel, isOpen]);
