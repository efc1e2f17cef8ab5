import { useEffect } from "react";
import { openSheet, rehearseSheet } from "@/common/sheet/sheetStore";
import { useIsInFront } from "@/common/useIsInFront";
import {
  type Grid,
  useBrowserShortcuts,
} from "@/features/Browser/hooks/useBrowserShortcuts";
import { useShake } from "@/features/Browser/hooks/useShake";
import {
  browserMenu,
  selectionAt,
} from "@/features/Browser/services/selections";
import { settings } from "@/storage/settings";

/** After this, the rows are drawn and the app is idle. */
const SETTLE_MS = 300;

/** Listens for keys and shakes. As a component of its own, it spares the list a render when a menu opens. */
export const ListControls = (grid: Grid) => {
  const isInFront = useIsInFront();
  const opensOnShake = settings.use(
    ({ fallbackTrigger }) => fallbackTrigger === "shake",
  );
  useBrowserShortcuts(isInFront, grid);
  useShake(isInFront && opensOnShake, () =>
    openSheet(browserMenu(selectionAt(grid.shown))),
  );

  const first = grid.shown.at(0);
  useEffect(() => {
    const timer = setTimeout(
      () => rehearseSheet(browserMenu(selectionAt([], first))),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [first]);

  return null;
};
