import { StyleSheet } from "react-native";
import { Button as PaperButton, type ButtonProps } from "react-native-paper";
import type { IconName } from "@/common/components/Icon";
import { TOUCH_TARGET } from "@/context/LayoutContext";

const styles = StyleSheet.create({
  shape: { borderRadius: TOUCH_TARGET / 2 },
  content: { minHeight: TOUCH_TARGET },
});

/** Paper's button, tall enough for a thumb. */
export const Button = ({
  style,
  ...props
}: ButtonProps & { icon?: IconName }) => (
  <PaperButton
    style={[styles.shape, style]}
    contentStyle={styles.content}
    {...props}
  />
);
