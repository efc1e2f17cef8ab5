import type { Point, Rect } from "@right-click/workbench/image/geometry";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { pixelAt } from "@/features/Images/services/zoomRegion";

interface PixelPointerProps {
  point: Point;
  /** The part of the image that is shown, and the points that a pixel takes. */
  region: Rect;
  scale: number;
  onChange: (point: Point) => void;
}

const RING = 28;

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  // White on a dark edge shows on any picture, whatever the theme.
  ring: {
    position: "absolute",
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: RING / 2,
    borderWidth: 3,
    borderColor: "#ffffff",
    boxShadow: "0 0 0 1px #0f172a, inset 0 0 0 1px #0f172a",
    pointerEvents: "none",
  },
});

/** Marks a pixel of an image, and follows a tap or a drag to another. */
export const PixelPointer = ({
  point,
  region,
  scale,
  onChange,
}: PixelPointerProps) => {
  const follow = (touch: Point) => onChange(pixelAt(touch, region, scale));
  const pan = Gesture.Pan().runOnJS(true).onBegin(follow).onUpdate(follow);
  const left = (point.x - region.x + 0.5) * scale;
  const top = (point.y - region.y + 0.5) * scale;
  return (
    <GestureDetector gesture={pan}>
      <View testID="pixels" collapsable={false} style={styles.surface}>
        <View style={[styles.ring, { left, top }]} />
      </View>
    </GestureDetector>
  );
};
