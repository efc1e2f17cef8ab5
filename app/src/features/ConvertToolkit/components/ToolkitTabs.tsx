import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/common/components/IconTile";
import { tabs } from "@/features/ConvertToolkit/components/tabs";
import type { ToolkitTab } from "@/navigation/screenParams";

const ROW = { flexDirection: "row", marginEnd: 4 } as const;

/** Small enough for the top bar, which leaves the page the rest of a phone. */
export const ToolkitTabs = ({
  value,
  onChange,
}: {
  value: ToolkitTab;
  onChange: (tab: ToolkitTab) => void;
}) => {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t("toolkit.title")} style={ROW}>
      {(Object.keys(tabs) as ToolkitTab[]).map((name) => (
        <IconTile
          key={name}
          role="tab"
          aria-selected={name === value}
          isChosen={name === value}
          icon={tabs[name].icon}
          label={t(tabs[name].label)}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
};
