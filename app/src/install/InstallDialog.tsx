import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { copyText } from "@/common/copyText";
import { Dialog } from "@/common/dialogs/Dialog";
import { showDialog } from "@/common/dialogs/showDialog";
import { attempt } from "@/common/toast/toast";
import { useWebApp } from "@/install/webApp";

interface InstallDialogProps {
  pairingLink: string;
  close: () => void;
}

const InstallDialog = ({ pairingLink, close }: InstallDialogProps) => {
  const { t } = useTranslation();
  const { install } = useWebApp();
  // Only Apple's browsers have this, and their installed apps start with empty storage.
  const isApple = "standalone" in navigator;
  const way = install ? "byButton" : isApple ? "byShareSheet" : "byMenu";
  const finish = (step: () => unknown) => () => {
    close();
    attempt(step);
  };

  return (
    <Dialog
      title={t("install.title")}
      message={t(`install.${way}`)}
      onDismiss={close}
      buttons={
        <>
          <Button onPress={() => close()}>{t("install.later")}</Button>
          {install && (
            <Button mode="contained" onPress={finish(install)}>
              {t("install.install")}
            </Button>
          )}
          {way === "byShareSheet" && (
            <Button
              mode="contained"
              onPress={finish(() => copyText(pairingLink))}
            >
              {t("install.copyLink")}
            </Button>
          )}
        </>
      }
    />
  );
};

export const offerInstall = (pairingLink: string) =>
  showDialog((close) => (
    <InstallDialog pairingLink={pairingLink} close={close} />
  ));
