import { makeStyles } from "@/hooks/makeStyles";

export const useMenuStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: 16,
    paddingEnd: 8,
  },
  titles: { flex: 1, paddingStart: 12 },
  summary: { color: colors.onSurfaceVariant },
  filter: { marginHorizontal: 12, marginVertical: 8 },
  items: { paddingHorizontal: 8 },
  sections: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  pinned: {
    width: "100%",
    borderRadius: 12,
    backgroundColor: colors.primaryContainer,
  },
  openGroup: { width: "100%" },
  closedGroup: {
    flexGrow: 1,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  groupTile: { alignItems: "center", gap: 2, padding: 6, borderRadius: 12 },
  groupRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  groupLabel: { flex: 1 },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  message: { padding: 24, textAlign: "center", color: colors.onSurfaceVariant },
}));
