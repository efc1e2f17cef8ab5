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
  pinned: { borderRadius: 12, backgroundColor: colors.primaryContainer },
  groups: {
    flexDirection: "row",
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  group: { flex: 1 },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  message: { padding: 24, textAlign: "center", color: colors.onSurfaceVariant },
}));
