import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { CARD_RADIUS } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** For fields and text. Rows bring their own padding. */
  isPadded?: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: 8 },
  title: { color: colors.onSurfaceVariant, paddingHorizontal: 4 },
  card: {
    backgroundColor: colors.elevation.level1,
    borderColor: colors.outlineVariant,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    overflow: "hidden",
  },
  padded: { padding: 16, gap: 16 },
}));

/** A card under an optional heading. */
export const Section = ({ title, isPadded, children }: SectionProps) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="titleSmall"
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.card, isPadded && styles.padded]}>{children}</View>
    </View>
  );
};
