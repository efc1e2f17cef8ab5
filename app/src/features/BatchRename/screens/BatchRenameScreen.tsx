import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { describeSelection } from "@/actions/describeSelection";
import type { Selection } from "@/actions/types";
import { backToBrowser, type ScreenProps } from "@/app/navigation";
import { Button } from "@/common/components/Button";
import { ErrorState } from "@/common/components/ErrorState";
import { Screen } from "@/common/components/Screen";
import { Spinner } from "@/common/components/Spinner";
import { ModeFields } from "@/features/BatchRename/components/ModeFields";
import { ModePicker } from "@/features/BatchRename/components/ModePicker";
import { PreviewLine } from "@/features/BatchRename/components/PreviewLine";
import { useBatch } from "@/features/BatchRename/hooks/useBatch";
import {
  isChanged,
  previewRenames,
} from "@/features/BatchRename/services/previewRenames";
import {
  initialFields,
  readFields,
  type RenameMode,
} from "@/features/BatchRename/services/renameModes";
import { useBatchRenameStyles } from "@/features/BatchRename/styles/useBatchRenameStyles";
import {
  pathsOfEntries,
  runOperation,
} from "@/features/FileActions/services/operations";
import { renameAll } from "@/files/rename";

export const BatchRenameScreen = ({ route }: ScreenProps<Selection>) => {
  const { t } = useTranslation();
  const styles = useBatchRenameStyles();
  const { entries } = route.params;
  const { data: batch, error, refetch } = useBatch(entries);
  const [mode, setMode] = useState<RenameMode>("replace");
  const [fields, setFields] = useState(initialFields);

  const typed = useMemo(() => readFields(mode, fields), [mode, fields]);
  // A long preview may trail the keyboard, but never holds it up.
  const previewed = useDeferredValue(typed);
  const rows = useMemo(
    () => (batch ? previewRenames(batch, previewed.renamer) : []),
    [batch, previewed],
  );
  const changed = rows.filter(isChanged);
  const problems = rows.filter(({ problem }) => problem).length;

  const apply = () => {
    if (previewed !== typed) return;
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
        errors={typed.errors}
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
            disabled={problems > 0 || changed.length === 0}
            onPress={apply}
          >
            {t("batchRename.apply")}
          </Button>
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => <PreviewLine row={item} />}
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
