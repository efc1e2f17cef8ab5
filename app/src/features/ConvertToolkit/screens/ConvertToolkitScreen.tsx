import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/common/components/Screen";
import { tabs } from "@/features/ConvertToolkit/components/tabs";
import { ToolkitTabs } from "@/features/ConvertToolkit/components/ToolkitTabs";
import { makeStyles } from "@/hooks/makeStyles";
import type { ScreenProps, ToolkitTab } from "@/navigation/screenParams";
import { batchById } from "@/text/reading/batch";

const TAB_NAMES = Object.keys(tabs) as ToolkitTab[];

const useStyles = makeStyles(() => ({
  shown: { flex: 1 },
  hidden: { display: "none" },
}));

export const ConvertToolkitScreen = ({
  route,
}: ScreenProps<"ConvertToolkit">) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tab: firstTab, ...selection } = route.params;
  // The last is shown. The others stay mounted, so that they keep their state.
  const [visited, setVisited] = useState([firstTab]);
  const current = visited[visited.length - 1];
  const { entries, batchId } = selection;
  const run = batchById(batchId)?.paths() ?? [];
  const position = run.indexOf(entries[0]?.path) + 1;
  const count = entries.length || run.length;

  return (
    <Screen
      isWide
      scrolls={false}
      title={
        entries.length === 1 ? entries[0].name : t("browser.items", { count })
      }
      subtitle={
        position
          ? t("preview.position", { position, total: run.length })
          : t("toolkit.title")
      }
      actions={
        <ToolkitTabs
          value={current}
          onChange={(name) => setVisited([...visited, name])}
        />
      }
    >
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
