import { t } from "i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/common/components/Icon";
import {
  isChanged,
  type PreviewRow,
} from "@/features/BatchRename/services/previewRenames";
import { useBatchRenameStyles } from "@/features/BatchRename/styles/useBatchRenameStyles";
import { isHiddenName } from "@/files/names";

export const PreviewLine = ({ row }: { row: PreviewRow }) => {
  const styles = useBatchRenameStyles();
  const { oldName, name, problem } = row;
  const isHiding = isHiddenName(name) && !isHiddenName(oldName);
  const alarm = problem !== null && styles.problemText;
  return (
    <View
      accessible
      testID="rename-row"
      style={[styles.line, problem !== null && styles.problemLine]}
    >
      <Text variant="bodyMedium" style={[styles.column, styles.faint, alarm]}>
        {oldName}
      </Text>
      <Icon name="arrow-right" size={18} />
      <View style={styles.column}>
        <Text
          variant="bodyMedium"
          style={[!isChanged(row) && styles.faint, alarm]}
        >
          {name}
        </Text>
        {problem || isHiding ? (
          <Text variant="labelSmall" style={styles.problemText}>
            {problem ?? t("batchRename.hides")}
          </Text>
        ) : null}
      </View>
    </View>
  );
};
