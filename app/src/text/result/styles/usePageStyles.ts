import { makeStyles } from "@/hooks/makeStyles";
import { inks } from "@/text/result/styles/inks";

export const usePageStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1 },
  desk: {
    flex: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: `${colors.onSurface}0f`,
  },
  sheet: {
    overflow: "hidden",
    borderRadius: 2,
    backgroundColor: inks.paper,
    boxShadow: "0 2px 12px rgba(2, 6, 23, 0.18)",
  },
  sweep: {
    position: "absolute",
    width: "100%",
    height: 56,
    borderBottomWidth: 2,
    borderColor: inks.word,
    backgroundColor: `${inks.word}1f`,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    padding: 4,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  pageNumber: {
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 12,
  },
  figures: { fontVariant: ["tabular-nums"] },
  hint: { flex: 1, paddingHorizontal: 8, color: colors.onSurfaceVariant },
  toolOn: { backgroundColor: colors.primaryContainer },
}));
