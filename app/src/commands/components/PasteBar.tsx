import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, View } from "react-native";
import { Text } from "react-native-paper";
import { subjectOf } from "@/commands/operations";
import { pasteInto } from "@/commands/transfer";
import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { useToastClearance } from "@/common/toast/useToastClearance";
import { CARD_RADIUS } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import { clearClipboard, readClipboard, useClipboard } from "@/files/clipboard";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ colors, layout }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    margin: layout.padding,
    marginTop: 0,
    padding: 8,
    paddingStart: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  text: {
    flex: 1,
    minWidth: 0,
    marginStart: 4,
    color: colors.onPrimaryContainer,
  },
}));

/** Shows what is cut or copied, and pastes it into `folder`. */
export const PasteBar = ({ folder }: { folder: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = useAppTheme().colors.onPrimaryContainer;
  const { mode, paths } = useClipboard();
  const liftToasts = useToastClearance(mode !== "none");

  // The clipboard may have expired while the app was asleep.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", readClipboard);
    return () => subscription.remove();
  }, []);

  if (mode === "none") return null;
  return (
    <View
      role="region"
      aria-label={t("fileActions.clipboard.title")}
      style={styles.bar}
      onLayout={liftToasts}
    >
      <Icon name={`content-${mode}`} size={20} color={ink} />
      <Text
        role="status"
        variant="bodyMedium"
        numberOfLines={2}
        style={styles.text}
      >
        {t(`fileActions.clipboard.${mode}`, subjectOf(paths))}
      </Text>
      <Button mode="contained" onPress={() => pasteInto(folder)}>
        {t("fileActions.labels.paste")}
      </Button>
      <IconButton
        icon="close"
        color={ink}
        label={t("fileActions.clipboard.clear")}
        onPress={clearClipboard}
      />
    </View>
  );
};
