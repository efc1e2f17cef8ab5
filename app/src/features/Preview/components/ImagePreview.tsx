import { centredRect, type Size } from "@right-click/workbench/image/geometry";
import { useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Pending } from "@/common/components/Pending";
import { ZoomButtons } from "@/common/components/ZoomButtons";
import { TOUCH_TARGET } from "@/context/breakpoints";
import type { FileEntry } from "@/files/types";
import { makeStyles } from "@/hooks/makeStyles";
import { useWheel } from "@/hooks/useWheel";
import { useZoom } from "@/hooks/useZoom";
import { Checkerboard } from "@/viewing/Checkerboard";
import { useImagePreview } from "@/viewing/useImagePreview";
import { useThumbnail } from "@/viewing/useThumbnail";

interface ImagePreviewProps {
  entry: FileEntry;
  /** Given 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (direction: number) => void;
}

const DOUBLE_TAP_ZOOM = 3;
const SWIPE_DISTANCE = 60;

const useStyles = makeStyles(({ colors, layout }) => ({
  fill: { flex: 1 },
  room: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  buttons: {
    position: "absolute",
    end: layout.padding,
    bottom: layout.padding,
    flexDirection: "row",
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
}));

/** A picture that a pinch, a double tap, the wheel or its buttons zoom. */
export const ImagePreview = ({ entry, onSwipe }: ImagePreviewProps) => {
  const styles = useStyles();
  const { data: image, error } = useImagePreview(entry.path);
  const thumbnail = useThumbnail(entry);
  const view = useRef<View>(null);
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const [zoom, setZoom] = useState(1);
  const { width, height } = centredRect(
    room,
    image ? image.width / image.height : 1,
  );
  const lens = useZoom({ width, height }, room, setZoom);
  useWheel(view, lens.onWheel);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => lens.zoomTo(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  const standIn =
    thumbnail && !error ? (
      <Image
        aria-hidden
        source={{ uri: thumbnail }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Pending error={error} />
    );

  return (
    <View style={styles.fill}>
      <GestureDetector
        gesture={Gesture.Simultaneous(
          lens.pinch,
          lens.pan.enabled(zoom > 1),
          swipe.enabled(zoom === 1),
          doubleTap,
        )}
      >
        <View
          ref={view}
          collapsable={false}
          style={styles.room}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width && setRoom(layout)
          }
        >
          {image ? (
            <Animated.View style={[{ width, height }, lens.style]}>
              <Checkerboard />
              <Image
                accessible
                aria-label={entry.name}
                source={{ uri: image.uri }}
                resizeMode="stretch"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          ) : (
            standIn
          )}
        </View>
      </GestureDetector>
      {image && (
        <View style={styles.buttons}>
          <ZoomButtons zoom={zoom} onZoom={lens.zoomTo} />
        </View>
      )}
    </View>
  );
};
