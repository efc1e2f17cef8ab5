import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { makeStyles } from "@/hooks/makeStyles";

const CONTROLS_WIDTH = 380;

const useStyles = makeStyles(({ layout }) => ({
  panes: { flex: 1, flexDirection: layout.isWide ? "row" : "column" },
  // Clear of the screen's edge, where a drag means Back.
  picture: { flex: 1, padding: 24, paddingTop: 16 },
  controls: layout.isWide
    ? { flexGrow: 0, width: CONTROLS_WIDTH }
    : { flexGrow: 0, maxHeight: "55%" },
  fields: { gap: 16, padding: layout.padding, paddingTop: 8 },
}));

/** A picture with its controls: below it on a phone, beside it on a wide screen. */
export const PictureAndControls = ({
  picture,
  children,
}: PropsWithChildren<{ picture: ReactNode }>) => {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.picture}>{picture}</View>
      <ScrollView
        style={styles.controls}
        contentContainerStyle={styles.fields}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </View>
  );
};
