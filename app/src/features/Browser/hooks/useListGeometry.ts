import type { FlashListRef } from "@shopify/flash-list";
import range from "lodash/range";
import { useMemo, useRef } from "react";
import type { Point } from "@/common/sheet/sheetStore";
import type { FileEntry } from "@/files/types";

/** Answers where things are in a list, so that one set of gestures serves all its rows. */
export const useListGeometry = () => {
  const listRef = useRef<FlashListRef<FileEntry>>(null);

  return useMemo(() => {
    /** An item's box, measured from the top of what is on screen. */
    const boxOf = (index: number) => {
      const list = listRef.current;
      const box = list?.getLayout(index);
      return (
        list &&
        box && {
          ...box,
          y:
            box.y +
            list.getFirstItemOffset() -
            list.getAbsoluteLastScrollOffset(),
        }
      );
    };

    const indexAt = ({ x, y }: Point) => {
      if (!listRef.current?.props.data?.length) return -1;
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      const isHit = (index: number) => {
        const box = boxOf(index);
        return (
          box &&
          x >= box.x &&
          x < box.x + box.width &&
          y >= box.y &&
          y < box.y + box.height
        );
      };
      return range(startIndex, endIndex + 1).find(isHit) ?? -1;
    };

    /** Scrolls as little as will show an item whole. */
    const reveal = (index: number) => {
      const list = listRef.current;
      const box = boxOf(index);
      if (!list || !box) return;
      const isBelow = box.y + box.height > list.getWindowSize().height;
      if (box.y < 0 || isBelow)
        void list.scrollToIndex({ index, viewPosition: Number(isBelow) });
    };

    return { listRef, indexAt, reveal };
  }, []);
};
