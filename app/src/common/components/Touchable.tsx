import { type ReactNode, type Ref, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { oncePerTap } from "@/common/doubleTap";
import { pressOnSpace } from "@/common/pressOnSpace";
import { TOUCH_TARGET } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children"
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  hovered: { backgroundColor: `${colors.onSurface}0d` },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));

/** Anything that can be pressed: a thumb-sized button that shows hover and press. */
export const Touchable = ({ style, onPress, ...props }: TouchableProps) => {
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={oncePerTap(onPress)}
      onKeyDown={pressOnSpace}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.target,
        (isHovered || pressed) && styles.hovered,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};
