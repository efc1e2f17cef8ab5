import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/common/components/Screen";
import { Tabs } from "@/common/components/Tabs";
import { useLayout } from "@/context/breakpoints";
import { tabs } from "@/features/ConvertToolkit/components/tabs";
import { makeStyles } from "@/hooks/makeStyles";
import type { ScreenProps, ToolkitTab } from "@/navigation/screenParams";

const TAB_NAMES = Object.keys(tabs) as ToolkitTab[];

const useStyles = makeStyles(() => ({
  inTopBar: { marginEnd: 8 },
  shown: { flex: 1 },
  hidden: { display: "none" },
}));

export const ConvertToolkitScreen = ({
  route,
}: ScreenProps<"ConvertToolkit">) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const { tab: firstTab, ...selection } = route.params;
  // The last is shown. The others stay mounted, so that they keep their state.
  const [visited, setVisited] = useState([firstTab]);
  const current = visited[visited.length - 1];
  const { entries } = selection;

  const tabBar = (
    <Tabs
      label={t("toolkit.title")}
      isCompact={isWide}
      options={TAB_NAMES.map((name) => ({
        value: name,
        label: t(tabs[name].label),
        icon: tabs[name].icon,
      }))}
      value={current}
      onChange={(name) => setVisited([...visited, name])}
    />
  );

  return (
    <Screen
      isWide
      scrolls={false}
      title={t("toolkit.title")}
      subtitle={entries.map(({ name }) => name).join(", ")}
      actions={isWide && <View style={styles.inTopBar}>{tabBar}</View>}
    >
      {!isWide && tabBar}
      {TAB_NAMES.filter((name) => visited.includes(name)).map((name) => {
        const { Content } = tabs[name];
        return (
          <View
            key={name}
            role="tabpanel"
            style={name === current ? styles.shown : styles.hidden}
          >
            <Content {...selection} />
          </View>
        );
      })}
    </Screen>
  );
};
