import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable, type TouchableProps } from "@/common/components/Touchable";
import { makeStyles } from "@/hooks/makeStyles";

export interface RowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  description?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** Shown inside the pressed area, so not a control of its own. */
  accessory?: ReactNode;
  /** Controls of their own, beside the pressed area. */
  actions?: ReactNode;
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: "row", alignItems: "center" },
  withActions: { paddingEnd: 6 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
}));

/** A line of a list. With `onPress` it is a button. */
export const Row = ({
  title,
  description,
  icon,
  leading,
  accessory,
  actions,
  ...press
}: RowProps) => {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyLarge">{title}</Text>
        <Hint>{description}</Hint>
      </View>
      {accessory}
    </>
  );
  return (
    <View style={[styles.row, Boolean(actions) && styles.withActions]}>
      {press.onPress ? (
        <Touchable style={styles.body} {...press}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions}
    </View>
  );
};
