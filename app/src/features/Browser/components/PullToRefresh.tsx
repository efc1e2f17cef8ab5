import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAppTheme } from "@/context/useAppTheme";

/** A list's `refreshControl`. The list gives it a style, and itself as its child. */
export const PullToRefresh = (
  props: Omit<RefreshControlProps, "refreshing">,
) => {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      {...props}
      refreshing={false}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.elevation.level2}
    />
  );
};
