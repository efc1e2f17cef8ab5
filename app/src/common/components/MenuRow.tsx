import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";

interface MenuRowProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  tone?: "plain" | "current" | "destructive";
  accessory?: ReactNode;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  current: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));

/** A compact line of a sheet or a sidebar. */
export const MenuRow = ({
  icon,
  label,
  tone = "plain",
  accessory,
  style,
  ...press
}: MenuRowProps) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = {
    plain: undefined,
    current: colors.onPrimaryContainer,
    destructive: colors.error,
  }[tone];
  return (
    <Touchable
      style={[styles.row, tone === "current" && styles.current, style]}
      {...press}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant={tone === "current" ? "labelLarge" : "bodyMedium"}
        numberOfLines={2}
        style={[styles.label, { color: color ?? colors.onSurface }]}
      >
        {label}
      </Text>
      {accessory}
    </Touchable>
  );
};
