import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { Text } from "react-native-paper";
import { ErrorState } from "@/common/components/ErrorState";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Spinner } from "@/common/components/Spinner";
import { compareNames } from "@/files/names";
import type { FileEntry } from "@/files/types";
import { useFolder } from "@/files/useFolder";
import { usePickerStyles } from "@/picking/components/usePickerStyles";
import { settings } from "@/storage/settings";
import { EntryIcon } from "@/viewing/EntryIcon";

type EntryListProps = {
  folder: string;
  emptyText: string;
  isOffered: (entry: FileEntry) => boolean;
  renderFile?: (file: FileEntry) => ReactElement;
  onOpen: (folder: string) => void;
};

const foldersFirst = (a: FileEntry, b: FileEntry) =>
  Number(b.isDir) - Number(a.isDir) || compareNames(a.name, b.name);

export const EntryList = ({
  folder,
  emptyText,
  isOffered,
  renderFile,
  onOpen,
}: EntryListProps) => {
  const styles = usePickerStyles();
  const { entries, error, refresh } = useFolder(folder);
  const showHidden = settings.use((all) => all.showHidden);
  const sorted = useMemo(
    () => entries && [...entries].sort(foldersFirst),
    [entries],
  );

  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (!sorted) return <Spinner />;
  return (
    <FlashList
      key={folder}
      data={sorted.filter(
        (entry) => (showHidden || !entry.hidden) && isOffered(entry),
      )}
      keyExtractor={({ path }) => path}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <Text variant="bodyMedium" style={styles.note}>
          {emptyText}
        </Text>
      }
      renderItem={({ item }) =>
        renderFile && !item.isDir ? (
          renderFile(item)
        ) : (
          <Row
            leading={<EntryIcon entry={item} size={36} />}
            title={item.name}
            accessory={<Icon name="chevron-right" />}
            onPress={() => onOpen(item.path)}
          />
        )
      }
    />
  );
};
