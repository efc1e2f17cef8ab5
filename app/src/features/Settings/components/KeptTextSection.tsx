import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import {
  clearKeptText,
  keptDocuments,
  useKeptText,
} from "@/text/kept/keptText";

export const KeptTextSection = () => {
  const { t } = useTranslation();
  const count = useKeptText(
    () => keptDocuments().filter(({ revision }) => revision).length,
  );

  const clear = async () => {
    const isAgreed = await confirm({
      title: t("keptText.clearTitle"),
      message: t("keptText.clearMessage"),
      confirmLabel: t("keptText.clear"),
      isDestructive: true,
    });
    if (isAgreed) await clearKeptText();
  };

  return (
    <Section title={t("keptText.title")}>
      <Row
        icon="text-search"
        title={count ? t("keptText.count", { count }) : t("keptText.none")}
        description={t("keptText.purpose")}
        actions={
          count > 0 && (
            <Button onPress={() => attempt(clear)}>
              {t("keptText.clear")}
            </Button>
          )
        }
      />
    </Section>
  );
};
