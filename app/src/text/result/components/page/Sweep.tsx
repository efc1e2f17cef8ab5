import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { usePageStyles } from "@/text/result/styles/usePageStyles";

/** A band of light that passes down a page while it is being read. */
export const Sweep = ({ distance }: { distance: number }) => {
  const { sweep } = usePageStyles();
  const share = useSharedValue(0);

  useEffect(() => {
    share.value = withRepeat(withTiming(1, { duration: 1600 }), -1);
  }, [share]);

  const { height } = sweep;
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: share.value * (distance + height) - height }],
  }));
  return <Animated.View style={[sweep, motion]} />;
};
