import { View } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { useAppTheme } from "@/context/useAppTheme";

const styles = css.create({
  sweep: {
    width: "40%",
    height: "100%",
    animationName: {
      from: { transform: [{ translateX: "-100%" }] },
      to: { transform: [{ translateX: "250%" }] },
    },
    animationDuration: 1400,
    animationIterationCount: "infinite",
  },
});

/**
 * The filled part of a bar, which sweeps while its length is unknown. Paper's
 * bar renders on every frame on web, which takes time from the job itself.
 */
export const ProgressFill = ({ percent }: { percent: number | null }) => {
  const backgroundColor = useAppTheme().colors.primary;
  return percent === null ? (
    <Animated.View style={[styles.sweep, { backgroundColor }]} />
  ) : (
    <View style={{ width: `${percent}%`, height: "100%", backgroundColor }} />
  );
};
