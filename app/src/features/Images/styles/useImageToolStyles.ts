import { makeStyles } from "@/hooks/makeStyles";

export const useImageToolStyles = makeStyles(({ colors }) => ({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: 8,
  },
  sizeRow: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  /** Level with a field's box, which lies under its label. */
  besideField: { marginTop: 28 },
  grow: { flex: 1, minWidth: 0 },
  hint: { color: colors.onSurfaceVariant },
  swatch: {
    width: 48,
    height: 48,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
