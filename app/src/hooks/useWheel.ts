import type { RefObject } from "react";
import type { View } from "react-native";

export interface Wheel {
  /** Where the pointer is in the view. */
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** A trackpad's pinch, or the wheel with Ctrl or Command. */
  isZoom: boolean;
}

/** Phones have no wheel. */
export const useWheel: (
  view: RefObject<View | null>,
  onWheel: (wheel: Wheel) => void,
) => void = () => {};
