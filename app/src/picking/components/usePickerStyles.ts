import { makeStyles } from "@/hooks/makeStyles";

export const usePickerStyles = makeStyles(({ colors }) => ({
  card: {
    width: "92%",
    maxWidth: 520,
    height: "82%",
    maxHeight: 640,
    margin: "auto",
    borderRadius: 24,
    overflow: "hidden",
    backgroundColor: colors.elevation.level3,
  },
  title: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingBottom: 4,
  },
  placeName: { flex: 1, color: colors.onSurfaceVariant },
  list: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  note: { padding: 32, textAlign: "center", color: colors.onSurfaceVariant },
  inset: { padding: 12 },
  naming: { gap: 4, paddingHorizontal: 16, paddingTop: 12 },
}));
