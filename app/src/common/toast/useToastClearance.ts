import omit from "lodash/omit";
import sum from "lodash/sum";
import { useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

const useBarHeights = create<Record<string, number>>(() => ({}));

/** The height of the bars that now push the screens' own buttons up. */
export const useBarsHeight = () =>
  useBarHeights((heights) => sum(Object.values(heights)));

/** Gives the `onLayout` of a bar at the bottom, which lifts toasts while the bar shows. */
export const useToastClearance = (isShown: boolean) => {
  const id = useId();
  useEffect(() => {
    if (isShown)
      return () => useBarHeights.setState((all) => omit(all, id), true);
  }, [id, isShown]);
  return ({ nativeEvent }: LayoutChangeEvent) =>
    useBarHeights.setState({ [id]: nativeEvent.layout.height });
};
