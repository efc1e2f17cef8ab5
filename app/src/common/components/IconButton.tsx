import { StyleSheet } from "react-native";
import {
  type IconButtonProps as PaperProps,
  IconButton as PaperIconButton,
} from "react-native-paper";
import type { IconName } from "@/common/components/Icon";
import { oncePerTap } from "@/common/doubleTap";
import { pressOnSpace } from "@/common/pressOnSpace";
import { TOUCH_TARGET } from "@/context/breakpoints";

type IconButtonProps = Omit<PaperProps, "icon"> & {
  icon: IconName;
  label: string;
  color?: string;
};

/** These take one step, and people press them in quick runs. */
const STEPPING_ICON = /^(chevron-|arrow-(up|down)$|magnify-|rotate-)/;

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: 0,
    borderRadius: TOUCH_TARGET / 2,
  },
});

/** Paper's icon button, large enough for a thumb. */
export const IconButton = ({
  label,
  color,
  style,
  onPress,
  ...props
}: IconButtonProps) => (
  <PaperIconButton
    accessibilityLabel={label}
    iconColor={color}
    hitSlop={0}
    onPress={STEPPING_ICON.test(props.icon) ? onPress : oncePerTap(onPress)}
    onKeyDown={pressOnSpace}
    style={[styles.round, style]}
    {...props}
  />
);
