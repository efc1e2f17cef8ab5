import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { MAX_TITLE_SCALE } from "@/context/LayoutContext";
import { makeStyles } from "@/hooks/makeStyles";

interface TopBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

const useStyles = makeStyles(({ layout }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: layout.isWide ? 72 : 60,
    paddingVertical: layout.isWide ? 8 : 4,
    paddingHorizontal: layout.padding - 8,
  },
  titles: { flex: 1, paddingHorizontal: 8 },
  title: {
    fontSize: layout.titleSize,
    lineHeight: layout.titleSize * 1.3,
    letterSpacing: -0.4,
  },
}));

export const TopBar = ({ title, subtitle, leading, actions }: TopBarProps) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Hint variant="bodySmall" numberOfLines={1}>
          {subtitle}
        </Hint>
      </View>
      {actions}
    </View>
  );
};
