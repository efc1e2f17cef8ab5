import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { makeStyles } from "@/hooks/makeStyles";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: IconName;
  isSelected: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  label: { color: colors.onSurfaceVariant, flexShrink: 1 },
  selectedLabel: { color: colors.onPrimaryContainer, flexShrink: 1 },
}));

/**
 * A checkbox, unless `role` makes it a radio button. Paper's Chip fails axe's
 * aria-required-attr rule: on the web it never says whether it is checked.
 */
export const Chip = ({ label, icon, isSelected, ...press }: ChipProps) => {
  const styles = useStyles();
  const labelStyle = isSelected ? styles.selectedLabel : styles.label;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...press}
    >
      {icon && <Icon name={icon} size={18} color={labelStyle.color} />}
      <Text variant="labelLarge" style={labelStyle}>
        {label}
      </Text>
    </Touchable>
  );
};
