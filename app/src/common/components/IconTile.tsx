import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { makeStyles } from "@/hooks/makeStyles";

interface IconTileProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  isChosen: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderRadius: 12,
  },
  chosen: { backgroundColor: colors.primaryContainer },
  ink: { color: colors.onSurfaceVariant, letterSpacing: 0 },
  chosenInk: { color: colors.onPrimaryContainer, letterSpacing: 0 },
}));

/** One of a row of choices, with its label under its icon. Paper has this only as a whole bottom bar. */
export const IconTile = ({
  icon,
  label,
  isChosen,
  style,
  ...press
}: IconTileProps) => {
  const styles = useStyles();
  const ink = isChosen ? styles.chosenInk : styles.ink;
  return (
    <Touchable
      style={[styles.tile, isChosen && styles.chosen, style]}
      {...press}
    >
      <Icon name={icon} size={20} color={ink.color} />
      <Text variant="labelSmall" maxFontSizeMultiplier={1.3} style={ink}>
        {label}
      </Text>
    </Touchable>
  );
};
