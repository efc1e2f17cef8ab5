import { StyleSheet } from "react-native";
import {
  type IconButtonProps as PaperProps,
  IconButton as PaperIconButton,
} from "react-native-paper";
import type { IconName } from "@/common/components/Icon";
import { pressOnSpace } from "@/common/pressOnSpace";
import { TOUCH_TARGET } from "@/context/breakpoints";

type IconButtonProps = Omit<PaperProps, "icon"> & {
  icon: IconName;
  label: string;
  color?: string;
};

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
  ...props
}: IconButtonProps) => (
  <PaperIconButton
    accessibilityLabel={label}
    iconColor={color}
    hitSlop={0}
    onKeyDown={pressOnSpace}
    style={[styles.round, style]}
    {...props}
  />
);
