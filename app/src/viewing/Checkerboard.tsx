import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

/** Fills its parent with the pattern that stands for transparency. */
export const Checkerboard = () => {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={20} height={20} patternUnits="userSpaceOnUse">
          <Rect width={20} height={20} fill="#ffffff" />
          <Path d="M0 0h10v20h10v-10h-20z" fill="#d9dde3" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
};
