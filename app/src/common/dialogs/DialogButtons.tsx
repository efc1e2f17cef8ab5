import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { useAppTheme } from "@/context/ThemeContext";

interface DialogButtonsProps {
  confirmLabel?: string;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export const DialogButtons = ({
  confirmLabel,
  isDestructive,
  onCancel,
  onConfirm,
}: DialogButtonsProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <Button onPress={onCancel}>{t("common.cancel")}</Button>
      <Button
        mode="contained"
        buttonColor={isDestructive ? colors.error : undefined}
        textColor={isDestructive ? colors.onError : undefined}
        onPress={onConfirm}
      >
        {confirmLabel ?? t("common.ok")}
      </Button>
    </>
  );
};
