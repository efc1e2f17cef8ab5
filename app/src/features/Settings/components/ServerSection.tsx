import { useTranslation } from "react-i18next";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { navigate } from "@/navigation/navigate";
import { useServerAddress } from "@/remote/server";

export const ServerSection = () => {
  const { t } = useTranslation();
  const address = useServerAddress();
  return (
    <Section title={t("remote.title")}>
      <Row
        icon="server-network"
        title={t("remote.openSettings")}
        description={address || t("remote.notSet")}
        accessory={<Icon name="chevron-right" />}
        onPress={() => navigate("Server")}
      />
    </Section>
  );
};
