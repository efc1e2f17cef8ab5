import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { t } from "i18next";
import { useRef } from "react";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import { useCloseWarning } from "@/hooks/useCloseWarning";

/** Asks before a screen closes on unsaved changes. Returns the way to leave once they are saved. */
export const useDiscardGuard = (
  hasChanges: boolean,
  message?: string,
  onDiscard?: () => Promise<void>,
) => {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useCloseWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) =>
    attempt(async () => {
      const mayLeave =
        isSaved.current ||
        (await confirm({
          title: t("common.discard.title"),
          message,
          confirmLabel: t("common.discard.confirm"),
          isDestructive: true,
        }));
      if (!mayLeave) return;
      if (!isSaved.current) await onDiscard?.();
      navigation.dispatch(data.action);
    }),
  );

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
};
