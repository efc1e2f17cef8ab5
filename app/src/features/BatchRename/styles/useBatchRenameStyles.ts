import { makeStyles } from "@/hooks/makeStyles";

export const useBatchRenameStyles = makeStyles(({ colors, layout }) => ({
  list: { padding: layout.padding, paddingTop: 8 },
  form: { gap: 16, paddingBottom: 8 },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  choices: { width: "100%" },
  textField: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  numberField: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 12,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  column: { flex: 1 },
  faint: { color: colors.onSurfaceVariant },
  problemLine: { backgroundColor: colors.errorContainer },
  problemText: { color: colors.onErrorContainer },
  summary: { flex: 1, color: colors.onSurfaceVariant },
}));
