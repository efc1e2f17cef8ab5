import { View } from "react-native";
import { Text } from "react-native-paper";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ colors }) => ({
  fact: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  label: { minWidth: 92, color: colors.onSurfaceVariant },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));

export const Fact = ({ label, value }: { label: string; value: string }) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="bodyMedium" style={styles.value}>
        {value}
      </Text>
    </View>
  );
};
