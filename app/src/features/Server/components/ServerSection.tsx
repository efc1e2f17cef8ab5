import { useTranslation } from "react-i18next";
import { navigate } from "@/app/navigation";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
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
