import { CARD_RADIUS, TOUCH_TARGET } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";

export const useEntryStyles = makeStyles(({ colors, layout }) => {
  const inset = layout.padding - 8;
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      marginHorizontal: inset,
      marginBottom: 2,
      borderRadius: 14,
    },
    rowBody: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: 14,
      minHeight: layout.breakpoint === "desktop" ? 52 : 62,
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: 14,
    },
    texts: { flex: 1 },
    modifiedColumn: { width: 190 },
    sizeColumn: { width: 80, textAlign: "right" },
    tile: {
      flex: 1,
      margin: 4,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.elevation.level1,
    },
    tileBody: { flex: 1, borderRadius: CARD_RADIUS },
    tilePicture: { alignItems: "center", padding: 12, paddingBottom: 8 },
    tileTexts: {
      flex: 1,
      justifyContent: "center",
      paddingStart: 12,
      paddingEnd: TOUCH_TARGET - 8,
      paddingBottom: 8,
    },
    tileMenu: { position: "absolute", bottom: 4, end: 0 },
    tileCorner: {
      position: "absolute",
      top: 8,
      end: 8,
      borderRadius: 12,
      backgroundColor: colors.background,
    },
    selected: { backgroundColor: colors.primaryContainer },
    atCursor: {
      outlineStyle: "solid",
      outlineWidth: 2,
      outlineOffset: -2,
      outlineColor: colors.primary,
    },
    detail: { color: colors.onSurfaceVariant },
    faded: { opacity: 0.5 },
    badges: {
      position: "absolute",
      bottom: -3,
      end: -5,
      flexDirection: "row",
      gap: 1,
    },
    badge: {
      padding: 2,
      borderRadius: 10,
      borderWidth: 1.5,
      borderColor: colors.background,
      backgroundColor: colors.inverseSurface,
    },
    badgeIcon: { color: colors.inverseOnSurface },
  };
});
