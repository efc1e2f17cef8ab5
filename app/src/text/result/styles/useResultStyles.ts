import { StyleSheet } from "react-native";
import { CARD_RADIUS } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";

export const useResultStyles = makeStyles(({ colors, layout }) => {
  const card = layout.isWide && {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  };
  return {
    sides: {
      flex: 1,
      flexDirection: "row",
      ...(layout.isWide && {
        gap: layout.padding,
        padding: layout.padding,
        paddingTop: 4,
      }),
    },
    side: {
      flex: 1,
      overflow: "hidden",
      backgroundColor: colors.elevation.level1,
      ...card,
    },
    fill: { flex: 1 },
    unseen: { flex: 1, opacity: 0 },
    cover: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.elevation.level1,
    },
    codes: { flexGrow: 0, maxHeight: "25%" },
    toolbar: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      gap: 4,
      paddingVertical: 4,
      paddingStart: 12,
      paddingEnd: 4,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant,
    },
    tools: { flexDirection: "row", gap: 4, marginStart: "auto" },
    toolbarTitle: { paddingStart: layout.padding - 8 },
    doubts: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: 22,
      backgroundColor: colors.warningContainer,
    },
    doubtLabel: { color: colors.warning },
    quiet: { color: colors.onSurfaceVariant, fontVariant: ["tabular-nums"] },
    findField: { flex: 1, marginEnd: 8 },
    status: {
      padding: 8,
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
    actions: {
      flexDirection: "row",
      flexWrap: "wrap",
      gap: 8,
      padding: 8,
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
    actionsInRun: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      gap: 8,
      padding: 4,
    },
    action: { flexGrow: 1 },
  };
});
