import { useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { Icon } from "@/common/components/Icon";
import { useAppTheme } from "@/context/ThemeContext";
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
  nativeEvent.touches[0].pageY;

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

  const follow = (event: GestureResponderEvent) => {
    if (startY.current === null) return;
    const share = (fingerOf(event) - startY.current) / FULL_PULL;
    if (share < 0) startY.current = null;
    setPulled(Math.max(0, Math.min(1, share)));
  };

  const end = () => {
    if (pulled === 1) onRefresh?.();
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
      onTouchMove={follow}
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
