import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { listActions } from "@/actions/listActions";
import { Button } from "@/common/components/Button";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { attempt, showUndoToast } from "@/common/toast/toast";
import { SortableSection } from "@/features/MenuEditor/components/SortableSection";
import {
  applyPreset,
  presets,
  resetMenu,
  setAllEnabled,
  undoably,
} from "@/features/MenuEditor/services/menuEdits";
import { useMenuEditorStyles } from "@/features/MenuEditor/styles/useMenuEditorStyles";
import { buildMenu, bySection } from "@/menu/menu";
import { menuItems } from "@/storage/menuItems";

const sweep = (message: string, change: () => Promise<void>) =>
  attempt(async () => showUndoToast(message, await undoably(change)));

export const MenuEditorScreen = () => {
  const { t } = useTranslation();
  const styles = useMenuEditorStyles();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const edits = menuItems.useAll();
  const menu = useMemo(() => buildMenu(listActions(), edits), [edits]);
  const enabledCount = menu.filter(({ item }) => item.enabled).length;

  return (
    <Screen
      title={t("menuEditor.title")}
      scrolls={false}
      actions={
        <Button
          disabled={edits.length === 0}
          onPress={() => sweep(t("menuEditor.wasReset"), resetMenu)}
        >
          {t("menuEditor.reset")}
        </Button>
      }
    >
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
      >
        <Section title={t("menuEditor.presets.title")} isPadded>
          <Text variant="bodyMedium" style={styles.hint}>
            {t("menuEditor.presets.about")}
          </Text>
          <View style={styles.buttons}>
            {presets.map((preset) => {
              const name = t(`menuEditor.presets.${preset}`);
              return (
                <Button
                  key={preset}
                  compact
                  mode="contained-tonal"
                  style={styles.preset}
                  onPress={() =>
                    sweep(t("menuEditor.presets.applied", { name }), () =>
                      applyPreset(menu, preset),
                    )
                  }
                >
                  {name}
                </Button>
              );
            })}
          </View>
        </Section>
        <Section>
          <SwitchRow
            title={t("menuEditor.all")}
            description={t("menuEditor.enabledCount", {
              enabled: enabledCount,
              total: menu.length,
            })}
            value={enabledCount === menu.length}
            onChange={(enabled) =>
              sweep(t(enabled ? "menuEditor.allOn" : "menuEditor.allOff"), () =>
                setAllEnabled(menu, enabled),
              )
            }
          />
        </Section>
        {bySection(menu).map((section) => (
          <SortableSection
            key={section.section}
            scroller={scroller}
            {...section}
          />
        ))}
      </Animated.ScrollView>
    </Screen>
  );
};
