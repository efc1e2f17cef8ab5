import { memo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { CheckMark } from "@/common/components/CheckMark";
import { Touchable } from "@/common/components/Touchable";
import { detailsOf } from "@/common/format";
import { useLayout } from "@/context/LayoutContext";
import { BadgedIcon } from "@/features/Browser/components/BadgedIcon";
import { type EntryProps, useEntry } from "@/features/Browser/hooks/useEntry";
import { useEntryStyles } from "@/features/Browser/styles/useEntryStyles";

export const EntryTile = memo((props: EntryProps) => {
  const { entry, isMatch } = props;
  const styles = useEntryStyles();
  const { isWide } = useLayout();
  const { detail, isSelected, highlight, cursorRing, press } = useEntry(props);

  return (
    <View style={[styles.tile, highlight]}>
      <Touchable {...press} style={[styles.tileBody, cursorRing]}>
        <BadgedIcon entry={entry} size={isWide ? 112 : 84} />
        <Text variant="bodyMedium" numberOfLines={2} style={styles.tileName}>
          {entry.name}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={styles.detail}>
          {(isMatch ? detail : detailsOf(entry).size) || " "}
        </Text>
        {isSelected !== undefined && (
          <View style={styles.tileCorner}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
    </View>
  );
});
