import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";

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
  return (
    <>
      <Button onPress={onCancel}>{t("common.cancel")}</Button>
      <Button
        mode="contained"
        isDestructive={isDestructive}
        onPress={onConfirm}
      >
        {confirmLabel ?? t("common.ok")}
      </Button>
    </>
  );
};
