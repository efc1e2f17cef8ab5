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

export const EntryTile = memo((props: EntryProps) => {
  const styles = useEntryStyles();
  const { isWide } = useLayout();
  const { entry, detail, isSelected, ...parts } = useEntry(props);

  return (
    <View style={[styles.tile, parts.highlight]}>
      <Touchable {...parts.press} style={[styles.tileBody, parts.cursorRing]}>
        <View style={styles.tilePicture}>
          <BadgedIcon entry={entry} size={isWide ? 120 : 104} />
        </View>
        <View style={styles.tileTexts}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {entry.name}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={styles.detail}>
            {(props.isMatch ? detail : detailsOf(entry).size) || " "}
          </Text>
        </View>
        {isSelected !== undefined && (
          <View style={styles.tileCorner}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {isSelected === undefined && (
        <IconButton {...parts.menuButton} style={styles.tileMenu} />
      )}
    </View>
  );
});
