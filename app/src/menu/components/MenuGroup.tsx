import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "@/common/components/Icon";
import { Touchable } from "@/common/components/Touchable";
import { useAppTheme } from "@/context/useAppTheme";
import { useMenuStyles } from "@/menu/components/useMenuStyles";

interface MenuGroupProps extends PropsWithChildren {
  label: string;
  icon: IconName;
  isOpen: boolean;
  onToggle: () => void;
}

/** Open, it takes the whole width. Closed ones share a line, so that all stay in sight on a phone. */
export const MenuGroup = ({
  label,
  icon,
  isOpen,
  onToggle,
  children,
}: MenuGroupProps) => {
  const styles = useMenuStyles();
  const { colors } = useAppTheme();
  return (
    <View style={isOpen ? styles.openGroup : styles.closedGroup}>
      <Touchable
        aria-expanded={isOpen}
        style={isOpen ? styles.groupRow : styles.groupTile}
        onPress={onToggle}
      >
        <Icon name={icon} size={22} color={colors.primary} />
        <Text
          variant={isOpen ? "labelLarge" : "labelMedium"}
          style={isOpen && styles.groupLabel}
        >
          {label}
        </Text>
        {isOpen && <Icon name="chevron-up" size={20} />}
      </Touchable>
      {isOpen && children}
    </View>
  );
};
