import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { runOperation } from "@/commands/operations";
import { Button } from "@/common/components/Button";
import { ErrorState } from "@/common/components/ErrorState";
import { Screen } from "@/common/components/Screen";
import { Spinner } from "@/common/components/Spinner";
import { describeSelection } from "@/common/format";
import { ModeFields } from "@/features/BatchRename/components/ModeFields";
import { ModePicker } from "@/features/BatchRename/components/ModePicker";
import { PreviewLine } from "@/features/BatchRename/components/PreviewLine";
import { useBatch } from "@/features/BatchRename/hooks/useBatch";
import { usePreview } from "@/features/BatchRename/hooks/usePreview";
import { isChanged } from "@/features/BatchRename/services/previewRenames";
import {
  initialFields,
  readFields,
  type RenameMode,
} from "@/features/BatchRename/services/renameModes";
import { useBatchRenameStyles } from "@/features/BatchRename/styles/useBatchRenameStyles";
import { pathsOfEntries } from "@/files/paths";
import { renameAll } from "@/files/rename";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";

export const BatchRenameScreen = ({ route }: ScreenProps<"BatchRename">) => {
  const { t } = useTranslation();
  const styles = useBatchRenameStyles();
  const { entries } = route.params;
  const { data: batch, error, refetch } = useBatch(entries);
  const [mode, setMode] = useState<RenameMode>("replace");
  const [fields, setFields] = useState(initialFields);

  const { renamer, errors } = useMemo(
    () => readFields(mode, fields),
    [mode, fields],
  );
  const { rows, rowAt, isChecked } = usePreview(batch, renamer);
  const changed = rows.filter(isChanged);
  const problems = rows.filter(({ problem }) => problem).length;

  const apply = () => {
    runOperation("rename", pathsOfEntries(changed), (task) =>
      renameAll(changed, task),
    );
    backToBrowser();
  };

  const form = (
    <View style={styles.form}>
      <ModePicker mode={mode} onChange={setMode} />
      <ModeFields
        mode={mode}
        fields={fields}
        errors={errors}
        onChange={setFields}
      />
      <Text role="heading" aria-level={2} variant="titleSmall">
        {t("batchRename.preview")}
      </Text>
    </View>
  );

  return (
    <Screen
      title={t("batchRename.title")}
      subtitle={describeSelection(entries)}
      scrolls={false}
      footer={
        <>
          <Text role="status" variant="bodyMedium" style={styles.summary}>
            {problems > 0
              ? t("batchRename.problems", { count: problems })
              : t("batchRename.changes", { count: changed.length })}
          </Text>
          <Button
            mode="contained"
            disabled={!isChecked || problems > 0 || changed.length === 0}
            onPress={apply}
          >
            {t("batchRename.apply")}
          </Button>
        </>
      }
    >
      <FlashList
        data={rows}
        extraData={renamer}
        keyExtractor={({ path }) => path}
        renderItem={({ index }) => <PreviewLine row={rowAt(index)} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={form}
        ListEmptyComponent={
          error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />
        }
      />
    </Screen>
  );
};
