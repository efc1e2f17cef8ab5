import clamp from "lodash/clamp";
import { useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { Icon } from "@/common/components/Icon";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";
import type * as Native from "./PullToRefresh";

/** How far a finger must pull, in points. */
const FULL_PULL = 120;

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, overflow: "hidden" },
  badge: {
    position: "absolute",
    top: -40,
    alignSelf: "center",
    padding: 8,
    borderRadius: 20,
    backgroundColor: colors.elevation.level2,
    boxShadow: "0 2px 8px rgba(2, 6, 23, 0.25)",
  },
}));

const fingerOf = ({ nativeEvent }: GestureResponderEvent) =>
  nativeEvent.changedTouches[0].pageY;

/** React Native for Web's own refresh control does nothing. */
export const PullToRefresh: typeof Native.PullToRefresh = ({
  onRefresh,
  children,
}) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const startY = useRef<number>(null);
  const [pulled, setPulled] = useState(0);

  const begin = (event: GestureResponderEvent) => {
    const list = (event.currentTarget as unknown as Element).firstElementChild;
    startY.current = list?.scrollTop === 0 ? fingerOf(event) : null;
  };

  /** From 0 to 1. A finger that has gone up is scrolling. */
  const pullOf = (event: GestureResponderEvent) => {
    const distance = fingerOf(event) - (startY.current ?? Infinity);
    if (distance < 0) startY.current = null;
    return clamp(distance / FULL_PULL, 0, 1);
  };

  const end = (event: GestureResponderEvent) => {
    if (pullOf(event) === 1) onRefresh?.();
    setPulled(0);
  };

  const transform = [
    { translateY: pulled * 60 },
    { rotate: `${pulled * 360}deg` },
  ];
  return (
    <View
      style={styles.frame}
      onTouchStart={begin}
      onTouchMove={(event) => setPulled(pullOf(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {pulled > 0 && (
        <View style={[styles.badge, { transform }]}>
          <Icon
            name="refresh"
            color={pulled === 1 ? colors.primary : colors.outline}
          />
        </View>
      )}
    </View>
  );
};
