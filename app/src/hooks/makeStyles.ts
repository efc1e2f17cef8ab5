import memoize from "lodash/memoize";
import { StyleSheet } from "react-native";
import type { AppColors } from "@/assets/themes";
import { type Layout, useLayout } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";

/** Makes a style hook. Its sheet is built once for each theme and breakpoint, however many rows use it. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (look: { colors: AppColors; layout: Layout }) => Styles,
) => {
  const sheetsFor = memoize((colors: AppColors) =>
    memoize((layout: Layout) =>
      StyleSheet.create<Styles>(
        describe({ colors, layout }) as Styles &
          StyleSheet.NamedStyles<unknown>,
      ),
    ),
  );
  const useStyles = () => sheetsFor(useAppTheme().colors)(useLayout());
  return useStyles;
};
