import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { makeStyles } from "@/hooks/makeStyles";

const CONTROLS_WIDTH = 380;

const useStyles = makeStyles(({ layout }) => ({
  panes: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  // Clear of the screen's edge, where a drag means Back.
  picture: { flex: 1, padding: 24, paddingTop: 16 },
  beside: { flexGrow: 0, width: CONTROLS_WIDTH },
  below: { flexGrow: 0, maxHeight: "55%" },
  fields: { gap: 16, padding: layout.padding, paddingTop: 8 },
}));

/** A picture with its controls: below it, or beside it on a landscape screen. */
export const PictureAndControls = ({
  picture,
  children,
}: PropsWithChildren<{ picture: ReactNode }>) => {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isBeside = width > Math.max(height, 1.5 * CONTROLS_WIDTH);
  return (
    <View style={[styles.panes, isBeside && styles.sideBySide]}>
      <View style={styles.picture}>{picture}</View>
      <ScrollView
        style={isBeside ? styles.beside : styles.below}
        contentContainerStyle={styles.fields}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </View>
  );
};
