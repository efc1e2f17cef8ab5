import { fontFamilies } from "@/assets/fonts";
import { makeStyles } from "@/hooks/makeStyles";
import { EDITOR_HEIGHT } from "@/text/result/hooks/useTextScroll";
import { inks } from "@/text/result/styles/inks";

const BLOCK_GAP = 12;

export const useTextStyles = makeStyles(({ colors, layout }) => {
  const body = {
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 26,
  };
  const heading = { ...body, fontFamily: fontFamilies.semiBold };
  return {
    pane: { flex: 1 },
    end: { height: EDITOR_HEIGHT },
    notice: { padding: 12, paddingBottom: 0 },
    page: {
      gap: BLOCK_GAP,
      paddingHorizontal: layout.padding + 4,
      paddingTop: 16,
      paddingBottom: 8,
    },
    stacked: { marginTop: -BLOCK_GAP },
    pageTitle: { flexDirection: "row", alignItems: "center", gap: 12 },
    rule: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
    quiet: { color: colors.onSurfaceVariant },
    bone: {
      height: 12,
      marginVertical: 1,
      borderRadius: 6,
      backgroundColor: `${colors.onSurface}14`,
    },

    body,
    code: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 20 },
    heading1: { ...heading, fontSize: 22, lineHeight: 30 },
    heading2: { ...heading, fontSize: 19, lineHeight: 28 },
    heading3: heading,

    focus: {
      borderRadius: 4,
      backgroundColor: colors.primaryContainer,
      color: colors.onPrimaryContainer,
    },
    link: { color: colors.primary, textDecorationLine: "underline" },
    doubt: {
      borderRadius: 4,
      backgroundColor: colors.warningContainer,
      color: colors.warning,
      textDecorationLine: "underline",
      textDecorationStyle: "dotted",
    },
    hit: { borderRadius: 4, backgroundColor: inks.hit, color: inks.onHit },
    currentMark: {
      borderRadius: 4,
      backgroundColor: inks.currentHit,
      color: inks.onHit,
    },

    table: {
      overflow: "hidden",
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
    },
    tableBar: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingStart: 12,
    },
    grid: { flexGrow: 1 },
    row: { flexDirection: "row" },
    cell: {
      paddingHorizontal: 6,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderEndWidth: 1,
      borderColor: colors.outlineVariant,
    },
    mergedCell: { borderTopWidth: 0 },
    pinned: { zIndex: 1, backgroundColor: colors.elevation.level1 },
    headerCell: { backgroundColor: colors.surfaceVariant },
    headerText: { fontFamily: fontFamilies.semiBold },
    cellText: { ...body, fontSize: 14, lineHeight: 20 },
    amount: { textAlign: "right", fontVariant: ["tabular-nums"] },
  };
});
