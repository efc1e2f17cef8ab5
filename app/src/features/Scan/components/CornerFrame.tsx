import type { Point, Quad } from "@right-click/common/page/words";
import type { Size } from "@right-click/workbench/image/geometry";
import { isConvex, scaleCorners } from "@right-click/common/scan/corners";
import clamp from "lodash/clamp";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { attempt } from "@/common/toast/toast";
import { useScanStyles } from "@/features/Scan/styles/useScanStyles";
import { Boxes, Veil } from "@/text/result/components/page/Boxes";
import { inks } from "@/text/result/styles/inks";

interface CornerFrameProps extends Size {
  corners: Quad;
  /** Called when a corner is let go. */
  onChange: (corners: Quad) => unknown;
}

const Handle = ({
  corners,
  index,
  width,
  height,
  onChange,
  onRelease,
}: CornerFrameProps & { index: number; onRelease: () => void }) => {
  const styles = useScanStyles();
  const [x, y] = corners[index];
  const grip = useRef<Point>([0, 0]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(
      ({ absoluteX, absoluteY }) =>
        (grip.current = [absoluteX - x * width, absoluteY - y * height]),
    )
    .onUpdate(({ absoluteX, absoluteY }) => {
      const [gripX, gripY] = grip.current;
      const moved: Quad = [...corners];
      moved[index] = [
        clamp((absoluteX - gripX) / width, 0, 1),
        clamp((absoluteY - gripY) / height, 0, 1),
      ];
      if (isConvex(moved)) onChange(moved);
    })
    .onFinalize(onRelease);

  return (
    <GestureDetector gesture={drag}>
      <View
        testID={`corner ${index + 1}`}
        style={[styles.handle, { left: x * width, top: y * height }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
};

/** Four corners to drag over a photo of this size. What lies outside them is dimmed. */
export const CornerFrame = (props: CornerFrameProps) => {
  const styles = useScanStyles();
  const { width, height } = props;
  const [dragged, setDragged] = useState<Quad>();
  const corners = dragged ?? props.corners;
  const release = () =>
    attempt(async () => {
      if (dragged) await props.onChange(dragged);
      // Another corner may be on the move by now.
      setDragged((now) => (now === dragged ? undefined : now));
    });
  const page = scaleCorners(corners, width, height);
  return (
    <View style={styles.overlay}>
      <Svg aria-hidden width={width} height={height}>
        <Veil
          boxes={[page]}
          ink="black"
          opacity={0.5}
          width={width}
          height={height}
        />
        <Boxes boxes={[page]} ink={inks.word} opacity={0} outline={2} />
      </Svg>
      {corners.map((_corner, index) => (
        <Handle
          key={index}
          index={index}
          {...props}
          corners={corners}
          onChange={setDragged}
          onRelease={release}
        />
      ))}
    </View>
  );
};
