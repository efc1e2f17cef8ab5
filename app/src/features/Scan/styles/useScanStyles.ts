import { TOUCH_TARGET } from "@/context/breakpoints";
import { makeStyles } from "@/hooks/makeStyles";
import { inks } from "@/text/result/styles/inks";

export const useScanStyles = makeStyles(({ colors, layout }) => ({
  // Padded so that a handle at the photo's edge is still whole.
  desk: {
    flex: 1,
    flexDirection: "row",
    gap: 8,
    padding: TOUCH_TARGET / 2,
    backgroundColor: `${colors.onSurface}0f`,
  },
  overlay: {
    position: "absolute",
    inset: -TOUCH_TARGET / 2,
    padding: TOUCH_TARGET / 2,
  },
  handle: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: inks.paper,
    backgroundColor: `${inks.word}b3`,
    boxShadow: "0 1px 4px rgba(2, 6, 23, 0.5)",
  },
  tools: { flexDirection: "row", justifyContent: "center", padding: 4 },
  tool: {
    flex: 1,
    maxWidth: 110,
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: 12,
  },
  toolLabel: { color: colors.onSurfaceVariant, textAlign: "center" },
  strip: { flexGrow: 0 },
  thumbnails: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 8,
    padding: layout.padding,
    paddingTop: 8,
  },
  thumbnail: {
    width: 56,
    height: 72,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
  },
  chosen: { borderColor: colors.primary },
  number: {
    position: "absolute",
    start: 3,
    bottom: 3,
    paddingHorizontal: 6,
    borderRadius: 8,
    color: colors.inverseOnSurface,
    backgroundColor: colors.inverseSurface,
  },
  note: { paddingHorizontal: layout.padding, paddingTop: 8 },
  working: {
    position: "absolute",
    inset: 0,
    backgroundColor: `${colors.background}99`,
  },
  panes: { flex: 1, flexDirection: layout.isWide ? "row" : "column" },
  controls: layout.isWide
    ? { flexGrow: 0, width: 400 }
    : { flexGrow: 0, maxHeight: "58%" },
  looks: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 4,
    padding: layout.padding,
    paddingBottom: 0,
  },
  name: { padding: layout.padding, paddingTop: 0 },
  mainButton: { flexGrow: layout.isWide ? 0 : 1 },
}));
