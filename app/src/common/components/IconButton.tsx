import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { TOUCH_TARGET } from "@/context/breakpoints";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: string;
}

const styles = StyleSheet.create({
  round: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_TARGET / 2,
  },
});

export const IconButton = ({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps) => (
  <Touchable aria-label={label} style={[styles.round, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);
