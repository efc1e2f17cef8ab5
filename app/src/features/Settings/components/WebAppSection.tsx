import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import {
  packForMove,
  unpackAfterMove,
} from "@/features/Settings/services/moveAddress";
import { useWebApp } from "@/install/webApp";
import { offerPairedInstall } from "@/remote/pairing";

export const WebAppSection = () => {
  const { t } = useTranslation();
  const { canInstall } = useWebApp();
  if (Platform.OS !== "web") return null;
  return (
    <Section title={t("install.section")}>
      {canInstall && (
        <Row
          icon="cellphone-arrow-down"
          title={t("install.title")}
          description={t("install.purpose")}
          onPress={() => attempt(offerPairedInstall)}
        />
      )}
      <Row
        icon="package-down"
        title={t("install.move.pack")}
        description={t("install.move.packPurpose")}
        onPress={packForMove}
      />
      <Row
        icon="package-up"
        title={t("install.move.unpack")}
        description={t("install.move.unpackPurpose")}
        onPress={() => attempt(unpackAfterMove)}
      />
    </Section>
  );
};
