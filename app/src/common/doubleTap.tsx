import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

type Tap = { x: number; y: number; atMs: number };
type Press = (event: GestureResponderEvent) => unknown;

/** The systems' own longest gap between the taps of a double tap. */
const DOUBLE_TAP_MS = 500;
/** How far a thumb strays between them. */
const REACH = 20;

const useShield = create<Tap | null>(() => null);
let lastTap: Tap | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;

const isEcho = ({ x, y, atMs }: Tap) =>
  lastTap !== undefined &&
  atMs - lastTap.atMs < DOUBLE_TAP_MS &&
  Math.max(Math.abs(x - lastTap.x), Math.abs(y - lastTap.y)) <= REACH;

/**
 * Makes a double tap count once. Its second half would repeat the work, or land
 * on the question or the row that has taken the first one's place.
 */
export const oncePerTap = (onPress?: Press | null): Press | undefined =>
  onPress
    ? (event) => {
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        // A key or a screen reader presses at no place.
        if (!x && !y) return onPress(event);
        const tap = { x, y, atMs: event.timeStamp };
        if (isEcho(tap)) return;
        lastTap = tap;
        useShield.setState(tap, true);
        clearTimeout(lowering);
        lowering = setTimeout(
          () => useShield.setState(null, true),
          DOUBLE_TAP_MS,
        );
        return onPress(event);
      }
    : undefined;

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    zIndex: 10_000,
  },
});

/** Takes the second tap, whatever lies under it. Each window has one, on top. */
export const DoubleTapShield = () => {
  const tap = useShield();
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
};
