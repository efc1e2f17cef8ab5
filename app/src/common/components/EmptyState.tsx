import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { Icon, type IconName } from "@/common/components/Icon";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 24,
  },
  badge: {
    padding: 22,
    marginBottom: 12,
    borderRadius: 28,
    backgroundColor: colors.primaryContainer,
  },
  title: { textAlign: "center" },
  message: {
    maxWidth: 380,
    textAlign: "center",
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 12,
    marginTop: 12,
  },
}));

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} color={colors.primary} />
      </View>
      <Text variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      <Hint style={styles.message}>{message}</Hint>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};
