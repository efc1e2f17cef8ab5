import type { Point, Rect } from "@right-click/workbench/image/geometry";
import { type PropsWithChildren, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { TOUCH_TARGET } from "@/context/breakpoints";
import {
  type Corner,
  type CropLimits,
  moveBox,
  resizeBox,
} from "@/features/Images/services/cropBox";

interface CropFrameProps {
  box: Rect;
  limits: CropLimits;
  /** The points that one of the image's pixels takes. */
  scale: number;
  onChange: (box: Rect) => void;
}

interface DraggableProps
  extends PropsWithChildren, Omit<CropFrameProps, "limits"> {
  testID: string;
  style: ViewStyle[];
  /** The box after a drag by so many pixels from where it began. */
  drag: (start: Rect, by: Point) => Rect;
}

const CORNERS: Record<string, Corner> = {
  "top-left": { x: -1, y: -1 },
  "top-right": { x: 1, y: -1 },
  "bottom-left": { x: -1, y: 1 },
  "bottom-right": { x: 1, y: 1 },
};

// White on a dark edge shows on any picture, whatever the theme.
const styles = StyleSheet.create({
  box: { position: "absolute", borderWidth: 2, borderColor: "#ffffff" },
  handle: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: "#0f172a",
    backgroundColor: "#ffffff",
  },
});

const Draggable = ({ box, scale, drag, onChange, ...view }: DraggableProps) => {
  const start = useRef({ box, x: 0, y: 0 });
  // A pan's own translation leaves out the distance that it took to begin.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      start.current = { box, x, y };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { box, x, y } = start.current;
      onChange(
        drag(box, { x: (absoluteX - x) / scale, y: (absoluteY - y) / scale }),
      );
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
};

/** The crop box over an image: dragged to move it, or by a corner to size it. */
export const CropFrame = ({ limits, ...frame }: CropFrameProps) => {
  const { box, scale } = frame;
  const [left, top, width, height] = [box.x, box.y, box.width, box.height].map(
    (pixels) => pixels * scale,
  );
  const outside = `M0 0H${limits.image.width * scale}V${limits.image.height * scale}H0Z M${left} ${top}h${width}v${height}h${-width}Z`;
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path d={outside} fillRule="evenodd" fill="#0f172a" fillOpacity={0.6} />
      </Svg>
      <Draggable
        {...frame}
        testID="crop-box"
        style={[styles.box, { left, top, width, height }]}
        drag={(start, by) =>
          moveBox(start, { x: start.x + by.x, y: start.y + by.y }, limits)
        }
      />
      {Object.entries(CORNERS).map(([name, corner]) => (
        <Draggable
          {...frame}
          key={name}
          testID={`crop-${name}`}
          style={[
            styles.handle,
            {
              left: corner.x > 0 ? left + width : left,
              top: corner.y > 0 ? top + height : top,
            },
          ]}
          drag={(start, by) => {
            const width = start.width + corner.x * by.x;
            const height = start.height + corner.y * by.y;
            return resizeBox(start, corner, { width, height }, limits);
          }}
        >
          <View style={styles.knob} />
        </Draggable>
      ))}
    </>
  );
};
