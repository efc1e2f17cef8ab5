import { View } from "react-native";
import { Text } from "react-native-paper";
import { Chip } from "@/common/components/Chip";
import { Hint } from "@/common/components/Hint";
import type { IconName } from "@/common/components/Icon";
import { makeStyles } from "@/hooks/makeStyles";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = makeStyles(() => ({
  field: { gap: 8 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));

/** One choice among a few, as a labelled row of chips. */
export const Choices = <const Value,>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="titleSmall">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <Hint variant="bodySmall">{hint}</Hint>
    </View>
  );
};
