import { Dimensions, type GestureResponderEvent } from "react-native";
import type { Point } from "@/common/sheet/sheetStore";
import { layoutFor } from "@/context/breakpoints";

/** Where a button's menu opens: at the press on a wide screen, from the bottom on a phone. */
export const anchorOf = ({
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent): Point | undefined =>
  pageX && layoutFor(Dimensions.get("window").width).isWide
    ? { x: pageX, y: pageY }
    : undefined;
