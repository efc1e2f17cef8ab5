import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { CodeBlock } from "@/common/components/CodeBlock";
import { copyText } from "@/common/copyText";
import { Dialog } from "@/common/dialogs/Dialog";
import { attempt } from "@/common/toast/toast";

interface ChecksumDialogProps {
  name: string;
  hash: string;
  onClose: () => void;
}

export const ChecksumDialog = ({
  name,
  hash,
  onClose,
}: ChecksumDialogProps) => {
  const { t } = useTranslation();
  const copy = () => attempt(() => copyText(hash).then(onClose));
  return (
    <Dialog
      title={t("quickActions.sha256")}
      message={name}
      onDismiss={onClose}
      buttons={
        <>
          <Button onPress={onClose}>{t("common.close")}</Button>
          <Button mode="contained" onPress={copy}>
            {t("common.copy")}
          </Button>
        </>
      }
    >
      <CodeBlock text={hash} />
    </Dialog>
  );
};
