import { centredRect, type Size } from "@right-click/workbench/image/geometry";
import { type ReactNode, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Checkerboard } from "@/viewing/Checkerboard";

interface ImageStageProps {
  image: Size & { uri: string };
  label: string;
  /** Lies between the checkerboard and the image. */
  backdrop?: ReactNode;
  /** Lies over the image, given the points that one of its pixels takes. */
  overlay?: (scale: number) => ReactNode;
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 160 },
  frame: { position: "absolute" },
});

/** Shows an image as large as its parent allows, over a checkerboard. */
export const ImageStage = ({
  image,
  label,
  backdrop,
  overlay,
}: ImageStageProps) => {
  const [room, setRoom] = useState<Size>();
  const frame = room && centredRect(room, image.width / image.height);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {frame && (
        <View
          style={[
            styles.frame,
            {
              left: frame.x,
              top: frame.y,
              width: frame.width,
              height: frame.height,
            },
          ]}
        >
          <Checkerboard />
          {backdrop}
          <Image
            accessible
            aria-label={label}
            source={{ uri: image.uri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
          {overlay?.(frame.width / image.width)}
        </View>
      )}
    </View>
  );
};
