import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    padding: 16,
  },
});

export const DialogFooter = ({ children }: PropsWithChildren) => (
  <View style={styles.footer}>{children}</View>
);
