import type { ReactNode } from "react";
import { View } from "react-native";
import { Hint } from "@/common/components/Hint";
import { Title } from "@/common/components/Title";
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
        <Title aria-level={1} numberOfLines={1} style={styles.title}>
          {title}
        </Title>
        <Hint variant="bodySmall" numberOfLines={1}>
          {subtitle}
        </Hint>
      </View>
      {actions}
    </View>
  );
};
