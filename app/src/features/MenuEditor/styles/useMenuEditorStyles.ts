import { TOUCH_TARGET } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";

export const useMenuEditorStyles = makeStyles(({ colors, layout }) => ({
  content: { gap: 16, padding: layout.padding, paddingTop: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  preset: { flexGrow: 1 },
  position: { flexDirection: "row", alignItems: "center" },
  hint: { color: colors.onSurfaceVariant },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 4,
    paddingEnd: 12,
    backgroundColor: colors.elevation.level1,
  },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    touchAction: "none",
    cursor: "pointer",
    alignItems: "center",
    justifyContent: "center",
  },
  name: { flex: 1, paddingHorizontal: 4 },
  switch: { justifyContent: "center", borderRadius: 12, paddingHorizontal: 2 },
}));
