import type { Point } from "@right-click/common/page/words";
import type { Size } from "@right-click/workbench/image/geometry";
import { Gesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Wheel } from "@/hooks/useWheel";

export const MAX_ZOOM = 8;
/** The gap that is kept between the sheet and the edge of its room. */
export const SHEET_MARGIN = 12;
const GLIDE = { duration: 220 };
const WHEEL_PIXELS_A_DOUBLING = 200;

/**
 * Zooms and pans a sheet that starts in the middle of a room. Points are the room's.
 * react-native-zoom-toolkit has no wheel, and hides the gestures that drag-to-copy must race.
 */
export const useZoom = (
  sheet: Size,
  room: Size,
  onZoom: (scale: number) => void,
) => {
  const placement = useSharedValue({ scale: 1, x: 0, y: 0 });

  const place = (scale: number, x: number, y: number, glides = false) => {
    "worklet";
    const slackX = Math.max(
      0,
      (sheet.width * scale - room.width) / 2 + SHEET_MARGIN,
    );
    const slackY = Math.max(
      0,
      (sheet.height * scale - room.height) / 2 + SHEET_MARGIN,
    );
    const next = {
      scale,
      x: clamp(x, -slackX, slackX),
      y: clamp(y, -slackY, slackY),
    };
    placement.value = glides ? withTiming(next, GLIDE) : next;
  };

  const panBy = (right: number, down: number, glides = false) => {
    "worklet";
    const { scale, x, y } = placement.value;
    place(scale, x + right, y + down, glides);
  };

  /** Keeps whatever is at the focal point in its place. */
  const scaleTo = (
    wanted: number,
    focalX: number,
    focalY: number,
    glides = false,
  ) => {
    "worklet";
    const { scale, x, y } = placement.value;
    const next = clamp(wanted, 1, MAX_ZOOM);
    const growth = next / scale - 1;
    place(
      next,
      x + (x + room.width / 2 - focalX) * growth,
      y + (y + room.height / 2 - focalY) * growth,
      glides,
    );
    return next;
  };

  /** From shares of the sheet's width and height to the room. */
  const toRoom = ([across, down]: Point): Point => {
    const { scale, x, y } = placement.value;
    return [
      room.width / 2 + x + (across - 0.5) * sheet.width * scale,
      room.height / 2 + y + (down - 0.5) * sheet.height * scale,
    ];
  };

  const toSheet = ([x, y]: Point): Point => {
    const [[left, top], [right, bottom]] = [toRoom([0, 0]), toRoom([1, 1])];
    return [(x - left) / (right - left), (y - top) / (bottom - top)];
  };

  const reveal = (onSheet: Point) => {
    const [x, y] = toRoom(onSheet);
    const isInView =
      Math.abs(x / room.width - 0.5) < 0.4 &&
      Math.abs(y / room.height - 0.4) < 0.3;
    if (!isInView) panBy(room.width / 2 - x, room.height / 3 - y, true);
  };

  return {
    toSheet,
    reveal,
    zoomTo: (scale: number) =>
      onZoom(scaleTo(scale, room.width / 2, room.height / 2, true)),
    onWheel: ({ x, y, deltaX, deltaY, isZoom }: Wheel) =>
      isZoom
        ? onZoom(
            scaleTo(
              placement.value.scale * 2 ** (-deltaY / WHEEL_PIXELS_A_DOUBLING),
              x,
              y,
            ),
          )
        : panBy(-deltaX, -deltaY),
    pinch: Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) =>
        scaleTo(placement.value.scale * scaleChange, focalX, focalY),
      )
      .onEnd(() => scheduleOnRN(onZoom, placement.value.scale)),
    pan: Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => panBy(changeX, changeY)),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = placement.value;
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
};
