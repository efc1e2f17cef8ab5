import { FlashList } from "@shopify/flash-list";
import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { askToDeleteForever } from "@/commands/deleteForever";
import { runOperation } from "@/commands/operations";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ErrorState } from "@/common/components/ErrorState";
import { Screen } from "@/common/components/Screen";
import { Spinner } from "@/common/components/Spinner";
import { attempt } from "@/common/toast/toast";
import { ClosedSourcesNotice } from "@/features/Trash/components/ClosedSourcesNotice";
import { TrashRow } from "@/features/Trash/components/TrashRow";
import { useTrash } from "@/features/Trash/hooks/useTrash";
import { pathsOfEntries } from "@/files/paths";
import { restoreItems, type TrashedEntry } from "@/files/trash";
import { messageOf } from "@/i18n/messageOf";

const restore = (entries: TrashedEntry[]) =>
  runOperation("restore", pathsOfEntries(entries), async (task, remark) => {
    const skipped: { name: string; reason: string }[] = [];
    const changes = await restoreItems(entries, {
      ...task,
      onSkip: ({ name }, error) =>
        skipped.push({ name, reason: messageOf(error) }),
    });
    if (skipped.length > 0)
      remark(t("trash.skipped", { ...skipped[0], count: skipped.length }));
    return changes;
  });

const destroy = (entries: TrashedEntry[]) =>
  attempt(() => askToDeleteForever(pathsOfEntries(entries)));

export const TrashScreen = () => {
  const { t } = useTranslation();
  const { data: entries = [], error, isPending, refetch } = useTrash();
  const hasEntries = entries.length > 0;

  const renderContent = () => {
    if (error)
      return <ErrorState error={error} onRetry={() => attempt(refetch)} />;
    if (isPending) return <Spinner />;
    if (!hasEntries) {
      return (
        <EmptyState
          icon="delete-outline"
          title={t("trash.emptyTitle")}
          message={t("trash.emptyMessage")}
        />
      );
    }
    return (
      <FlashList
        data={entries}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => (
          <TrashRow
            entry={item}
            onRestore={() => restore([item])}
            onDelete={() => destroy([item])}
          />
        )}
      />
    );
  };

  return (
    <Screen
      title={t("trash.title")}
      subtitle={
        hasEntries ? t("browser.items", { count: entries.length }) : undefined
      }
      scrolls={false}
      footer={
        hasEntries && (
          <>
            <Button onPress={() => restore(entries)}>
              {t("trash.restoreAll")}
            </Button>
            <Button
              mode="contained"
              isDestructive
              icon="delete-forever-outline"
              onPress={() => destroy(entries)}
            >
              {t("trash.empty")}
            </Button>
          </>
        )
      }
    >
      <ClosedSourcesNotice />
      {renderContent()}
    </Screen>
  );
};
