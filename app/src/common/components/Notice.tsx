import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { AppColors } from "@/assets/themes";
import { Icon, type IconName } from "@/common/components/Icon";
import { CARD_RADIUS } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";

interface NoticeProps extends PropsWithChildren {
  tone?: "info" | "warning" | "error";
  message: string;
}

const tones = {
  info: {
    icon: "information-outline",
    ink: "onPrimaryContainer",
    ground: "primaryContainer",
  },
  warning: {
    icon: "alert-outline",
    ink: "warning",
    ground: "warningContainer",
  },
  error: {
    icon: "alert-circle-outline",
    ink: "onErrorContainer",
    ground: "errorContainer",
  },
} as const satisfies Record<
  string,
  { icon: IconName; ink: keyof AppColors; ground: keyof AppColors }
>;

const useStyles = makeStyles(() => ({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 12,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));

/** A message that stays in the page. Its children are buttons. */
export const Notice = ({ tone = "info", message, children }: NoticeProps) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { icon, ink, ground } = tones[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} color={colors[ink]} />
      <Text
        variant="bodyMedium"
        style={[styles.message, { color: colors[ink] }]}
      >
        {message}
      </Text>
      {children}
    </View>
  );
};
