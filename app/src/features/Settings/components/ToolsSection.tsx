import { useTranslation } from "react-i18next";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { navigate } from "@/navigation/navigate";

const LINKS = [
  { screen: "Favourites", icon: "star-outline", title: "favourites.title" },
  { screen: "Scripts", icon: "script-text-outline", title: "scripts.title" },
  { screen: "AppCleanup", icon: "broom", title: "appCleanup.title" },
] as const;

export const ToolsSection = () => {
  const { t } = useTranslation();
  return (
    <Section title={t("quickActions.tools")}>
      {LINKS.map(({ screen, icon, title }) => (
        <Row
          key={screen}
          icon={icon}
          title={t(title)}
          accessory={<Icon name="chevron-right" />}
          onPress={() => navigate(screen)}
        />
      ))}
    </Section>
  );
};
