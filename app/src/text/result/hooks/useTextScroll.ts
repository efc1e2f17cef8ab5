import type { FlashListRef } from "@shopify/flash-list";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import { useCallback, useEffect, useRef } from "react";
import type { View } from "react-native";
import { attempt } from "@/common/toast/toast";
import type { Focus, ResultView } from "@/text/result/services/resultView";

/** What the editor covers at the foot of the text. */
export const EDITOR_HEIGHT = 250;

/** A jump aims by estimated heights, and misses when the real ones come in. */
const MAX_JUMPS = 4;

/** Scrolls to the place that is `share` of the way down a block. */
export type Reveal = (
  focus: Focus,
  block: View,
  share: number,
) => Promise<void>;

const measure = (view: View) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve({ top, height }),
    ),
  );

/** Keeps the list of pages and the view's place in step, whichever of them moves. */
export const useTextScroll = ({ state }: ResultView) => {
  const list = useRef<FlashListRef<number>>(null);
  const frame = useRef<View>(null);
  const jump = useRef<Promise<void>>(undefined);
  // The list also scrolls as it settles after a jump, which must not turn the page.
  const isUsersScroll = useRef(false);
  const revealed = useRef<Parameters<Reveal>>(undefined);

  const isOnScreen = useCallback((pageNumber: number) => {
    const { startIndex = -1, endIndex = -1 } =
      list.current?.computeVisibleIndices() ?? {};
    return pageNumber > startIndex && pageNumber <= endIndex + 1;
  }, []);

  const jumpTo = useCallback(
    async (index: number) => {
      const { moves } = state.getState();
      for (let tries = 0; tries < MAX_JUMPS; tries++) {
        const pages = list.current;
        if (!pages || isUsersScroll.current || state.getState().moves !== moves)
          return;
        const offset =
          (pages.getLayout(index)?.y ?? 0) + pages.getFirstItemOffset();
        if (Math.abs(offset - pages.getAbsoluteLastScrollOffset()) < 2) return;
        await pages.scrollToIndex({ index });
      }
    },
    [state],
  );

  const follow = useCallback(async () => {
    const { pageNumber, focus } = state.getState();
    isUsersScroll.current = false;
    if (!focus || !isOnScreen(pageNumber))
      await (jump.current = jumpTo(pageNumber - 1));
  }, [state, isOnScreen, jumpTo]);

  useEffect(
    () =>
      state.subscribe(
        (now, before) => now.moves !== before.moves && attempt(follow),
      ),
    [state, follow],
  );

  const bringIntoView: Reveal = useCallback(async (focus, block, share) => {
    await jump.current;
    if (!frame.current || !list.current) return;
    const [room, place] = await Promise.all([
      measure(frame.current),
      measure(block),
    ]);
    const down = place.top + place.height * share - room.top;
    const free = room.height - (focus.kind === "hit" ? 0 : EDITOR_HEIGHT);
    if (down > 0 && down < free - 32) return;
    const offset = list.current.getAbsoluteLastScrollOffset() + down - free / 2;
    list.current.scrollToOffset({
      offset: Math.max(0, offset),
      animated: true,
    });
  }, []);

  const reveal: Reveal = useCallback(
    async (...place) => {
      // A block comes back whenever the user scrolls to it again.
      const isNew = revealed.current?.[0] !== place[0];
      revealed.current = place;
      if (isNew || !isUsersScroll.current) await bringIntoView(...place);
    },
    [bringIntoView],
  );

  /** The pages around the focus push it away as their own heights come in. */
  const keepFocusInView = async () => {
    const { focus } = state.getState();
    if (!focus || isUsersScroll.current) return;
    await follow();
    if (revealed.current?.[0] === focus && isOnScreen(focus.pageNumber))
      await bringIntoView(...revealed.current);
  };

  const onScroll = () => {
    const { pageNumber, focus } = state.getState();
    const pages = list.current;
    if (
      !pages ||
      !isUsersScroll.current ||
      (focus && isOnScreen(focus.pageNumber))
    )
      return;
    const top =
      pages.getAbsoluteLastScrollOffset() - pages.getFirstItemOffset();
    const bottom = top + pages.getWindowSize().height;
    const heightInView = (number: number) => {
      const { y = 0, height = 0 } = pages.getLayout(number - 1) ?? {};
      return { shown: Math.min(y + height, bottom) - Math.max(y, top), height };
    };
    const current = heightInView(pageNumber);
    if (current.shown >= current.height - 1) return;
    const { startIndex, endIndex } = pages.computeVisibleIndices();
    const most = maxBy(
      range(startIndex + 1, endIndex + 2),
      (number) => heightInView(number).shown,
    );
    if (most) state.setState({ pageNumber: most });
  };

  const takeOver = () => void (isUsersScroll.current = true);

  return {
    touches: {
      onTouchStart: takeOver,
      onPointerDown: takeOver,
      onWheel: takeOver,
      onKeyDown: takeOver,
    },
    list,
    frame,
    reveal,
    listEvents: {
      onScroll,
      onContentSizeChange: () => attempt(keepFocusInView),
      onLoad: () => state.getState().pageNumber > 1 && attempt(follow),
    },
  };
};
