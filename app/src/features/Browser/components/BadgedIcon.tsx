import { View } from "react-native";
import { Icon, type IconName } from "@/common/components/Icon";
import { useEntryStyles } from "@/features/Browser/styles/useEntryStyles";
import { useClipboard } from "@/files/clipboard";
import type { FileEntry } from "@/files/types";
import { useHasBeenRead } from "@/text/reading/selection";
import { EntryIcon } from "@/viewing/EntryIcon";

/** An entry's icon, faded while it is hidden or cut, with a badge for each of read, cut, hidden and locked. */
export const BadgedIcon = ({
  entry,
  size,
}: {
  entry: FileEntry;
  size: number;
}) => {
  const styles = useEntryStyles();
  const isCut = useClipboard(
    ({ mode, paths }) => mode === "cut" && paths.includes(entry.path),
  );
  const isRead = useHasBeenRead(entry);
  const badge = (name: IconName) => (
    <View style={styles.badge}>
      <Icon name={name} size={11} color={styles.badgeIcon.color} />
    </View>
  );
  return (
    <View>
      <View style={(isCut || entry.hidden) && styles.faded}>
        <EntryIcon entry={entry} size={size} />
      </View>
      {(isCut || entry.hidden || entry.locked || isRead) && (
        <View style={styles.badges}>
          {isRead && badge("format-text")}
          {isCut && badge("content-cut")}
          {entry.hidden && badge("eye-off")}
          {entry.locked && badge("lock")}
        </View>
      )}
    </View>
  );
};
