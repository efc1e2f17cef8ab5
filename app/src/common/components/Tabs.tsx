import { View } from "react-native";
import { Text } from "react-native-paper";
import type { Option } from "@/common/components/Choices";
import { Icon } from "@/common/components/Icon";
import { Touchable } from "@/common/components/Touchable";
import { makeStyles } from "@/hooks/makeStyles";

interface TabsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A pill that sits among buttons, rather than a bar across the screen. */
  isCompact?: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  pill: {
    flexDirection: "row",
    borderRadius: 22,
    backgroundColor: `${colors.onSurface}0f`,
  },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  chosenBarTab: { borderColor: colors.primary },
  pillTab: {
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosenPillTab: {
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level2,
  },
  label: { color: colors.onSurfaceVariant },
  chosenLabel: { color: colors.primary },
}));

/** On the web, Paper's SegmentedButtons do not tell a screen reader which one is chosen. */
export const Tabs = <Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: TabsProps<Value>) => {
  const styles = useStyles();
  const [shape, chosenShape] = isCompact
    ? [styles.pillTab, styles.chosenPillTab]
    : [styles.barTab, styles.chosenBarTab];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={isCompact ? styles.pill : styles.bar}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? styles.chosenLabel : styles.label;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            style={[styles.tab, shape, isChosen && chosenShape]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && (
              <Icon name={option.icon} size={18} color={ink.color} />
            )}
            <Text variant="labelLarge" style={ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
