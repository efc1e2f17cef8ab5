import { gradientLine, type Size } from "@right-click/workbench/image/geometry";
import type { Fill } from "@right-click/workbench/tasks/fillBackground";
import { useId } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useImagePreview } from "@/viewing/useImagePreview";

const ImageFill = ({ path }: { path: string }) => {
  const { data } = useImagePreview(path);
  if (!data) return null;
  return (
    <Image
      aria-hidden
      source={{ uri: data.uri }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Fills its parent as the saved picture's background will be filled. */
export const FillPreview = ({
  fill,
  size,
}: {
  fill: Fill<string>;
  size: Size;
}) => {
  const id = useId();
  if (fill.type === "none") return null;
  if (fill.type === "image") return <ImageFill path={fill.image} />;
  if (fill.type === "solid") {
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: fill.colour }]}
      />
    );
  }
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          {...gradientLine(size, fill.angle)}
        >
          <Stop offset={0} stopColor={fill.from} />
          <Stop offset={1} stopColor={fill.to} />
        </LinearGradient>
      </Defs>
      <Rect width={size.width} height={size.height} fill={`url(#${id})`} />
    </Svg>
  );
};
