import { memo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { CheckMark } from "@/common/components/CheckMark";
import { IconButton } from "@/common/components/IconButton";
import { Touchable } from "@/common/components/Touchable";
import { detailsOf } from "@/common/format";
import { useLayout } from "@/context/breakpoints";
import { BadgedIcon } from "@/features/Browser/components/BadgedIcon";
import { type EntryProps, useEntry } from "@/features/Browser/hooks/useEntry";
import { useEntryStyles } from "@/features/Browser/styles/useEntryStyles";

export const EntryRow = memo((props: EntryProps) => {
  const styles = useEntryStyles();
  const isDesktop = useLayout().breakpoint === "desktop";
  const { entry, detail, isSelected, ...parts } = useEntry(props);
  const columns = isDesktop && !props.isMatch && detailsOf(entry);

  return (
    <View style={[styles.row, parts.highlight]}>
      <Touchable {...parts.press} style={[styles.rowBody, parts.cursorRing]}>
        <BadgedIcon entry={entry} size={isDesktop ? 38 : 44} />
        <View style={styles.texts}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {entry.name}
          </Text>
          {!columns && (
            <Text variant="bodySmall" numberOfLines={2} style={styles.detail}>
              {detail || " "}
            </Text>
          )}
        </View>
        {columns && (
          <>
            <Text
              variant="bodyMedium"
              style={[styles.detail, styles.modifiedColumn]}
            >
              {columns.modified}
            </Text>
            <Text
              variant="bodyMedium"
              style={[styles.detail, styles.sizeColumn]}
            >
              {columns.size}
            </Text>
          </>
        )}
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
      </Touchable>
      {isSelected === undefined && <IconButton {...parts.menuButton} />}
    </View>
  );
});
