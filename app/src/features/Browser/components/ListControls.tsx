import { openSheet } from "@/common/sheet/sheetStore";
import {
  type Grid,
  useBrowserShortcuts,
} from "@/features/Browser/hooks/useBrowserShortcuts";
import { useShake } from "@/features/Browser/hooks/useShake";
import {
  browserMenu,
  selectionAt,
} from "@/features/Browser/services/selections";
import { useIsInFront } from "@/hooks/useIsInFront";
import { settings } from "@/storage/settings";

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
  return null;
};
