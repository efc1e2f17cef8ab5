import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { ScriptRow } from "@/features/Scripts/components/ScriptRow";
import { displayPath } from "@/files/sources";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { scripts } from "@/storage/scripts";
import { localised } from "@/tools/scripts/examples";

/** Opened from Settings it has no selection, so it only edits. */
export const ScriptsScreen = ({ route }: ScreenProps<"Scripts">) => {
  const { t } = useTranslation();
  const selection = route.params;
  const all = scripts.useAll().map(localised);
  return (
    <Screen
      title={t("scripts.title")}
      subtitle={selection && displayPath(selection.folder)}
      footer={
        <Button
          mode="contained"
          icon="plus"
          onPress={() => navigate("ScriptEditor", {})}
        >
          {t("scripts.add")}
        </Button>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon="script-text-outline"
          title={t("scripts.empty")}
          message={t("scripts.emptyHint")}
        />
      ) : (
        <Section>
          {all.map((script) => (
            <ScriptRow key={script.id} script={script} selection={selection} />
          ))}
        </Section>
      )}
    </Screen>
  );
};
