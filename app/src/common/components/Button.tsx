import { StyleSheet } from "react-native";
import {
  Button as PaperButton,
  type ButtonProps as PaperButtonProps,
} from "react-native-paper";
import type { IconName } from "@/common/components/Icon";
import { oncePerTap } from "@/common/doubleTap";
import { TOUCH_TARGET } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";

type ButtonProps = PaperButtonProps & {
  icon?: IconName;
  /** Fills it with red. */
  isDestructive?: boolean;
};

const styles = StyleSheet.create({
  shape: { maxWidth: "100%", borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
});

/** Paper's button, tall enough for a thumb. */
export const Button = ({
  style,
  isDestructive,
  onPress,
  ...props
}: ButtonProps) => {
  const { colors } = useAppTheme();
  return (
    <PaperButton
      buttonColor={isDestructive ? colors.error : undefined}
      textColor={isDestructive ? colors.onError : undefined}
      style={[styles.shape, style]}
      contentStyle={styles.content}
      onPress={oncePerTap(onPress)}
      {...props}
    />
  );
};
