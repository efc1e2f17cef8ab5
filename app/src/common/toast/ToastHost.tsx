import { View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { attempt, type ToastButton } from "@/common/toast/toast";
import { useBarsHeight } from "@/common/toast/useToastClearance";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";

type ToastProps = ToastConfigParams<{ button?: ToastButton }>;

/** Clears a screen's footer and the Browser's floating button. */
const BOTTOM_GAP = 92;

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    width: "92%",
    maxWidth: 480,
    minHeight: 52,
    paddingStart: 16,
    paddingEnd: 6,
    borderRadius: 14,
    backgroundColor: colors.inverseSurface,
    boxShadow: "0 6px 20px rgba(2, 6, 23, 0.25)",
  },
  message: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    color: colors.inverseOnSurface,
  },
}));

const ToastCard = ({
  type,
  text1,
  isVisible,
  hide,
  props: { button },
}: ToastProps) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const marginBottom = useBarsHeight();
  if (!isVisible) return null;
  return (
    <View
      role={type === "error" ? "alert" : "status"}
      style={[styles.toast, { marginBottom }]}
    >
      {type === "error" && (
        <Icon name="alert-circle" color={colors.errorContainer} />
      )}
      <Text variant="bodyMedium" style={styles.message}>
        {text1}
      </Text>
      {button && (
        <Button
          textColor={colors.inversePrimary}
          onPress={() => {
            hide();
            attempt(button.run);
          }}
        >
          {button.label}
        </Button>
      )}
    </View>
  );
};

const renderToast = (toast: ToastProps) => <ToastCard {...toast} />;
const config = { info: renderToast, error: renderToast, success: renderToast };

export const ToastHost = () => (
  <Toast
    config={config}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_GAP}
  />
);
