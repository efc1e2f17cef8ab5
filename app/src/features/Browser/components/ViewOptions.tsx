import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Divider } from "react-native-paper";
import { Choices } from "@/common/components/Choices";
import { Row } from "@/common/components/Row";
import { SwitchRow } from "@/common/components/SwitchRow";
import { closeSheetAnd } from "@/common/sheet/sheetStore";
import { useSetting } from "@/common/useSetting";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";

const SORT_KEYS = ["name", "modified", "size", "kind"] as const;

export const ViewOptions = ({ onRefresh }: { onRefresh: () => void }) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  return (
    <ScrollView>
      <View style={styles.sheetForm}>
        <Choices
          label={t("browser.sort.title")}
          options={SORT_KEYS.map((value) => ({
            value,
            label: t(`browser.sort.${value}`),
          }))}
          {...useSetting("sortBy")}
        />
        <Choices
          label={t("browser.sort.order")}
          options={[
            {
              value: false,
              label: t("browser.sort.ascending"),
              icon: "arrow-up",
            },
            {
              value: true,
              label: t("browser.sort.descending"),
              icon: "arrow-down",
            },
          ]}
          {...useSetting("sortDescending")}
        />
      </View>
      <Divider />
      <SwitchRow
        icon="eye-outline"
        title={t("browser.showHidden")}
        {...useSetting("showHidden")}
      />
      <Row
        icon="refresh"
        title={t("browser.refresh")}
        onPress={closeSheetAnd(onRefresh)}
      />
    </ScrollView>
  );
};
