import type { FlashListRef } from "@shopify/flash-list";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import { useCallback, useEffect, useRef } from "react";
import type { View } from "react-native";
import { attempt } from "@/common/toast/toast";
import type { Focus, ResultView } from "@/features/Ocr/services/resultView";

/** What the editor covers at the foot of the text. */
export const EDITOR_HEIGHT = 250;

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
  const revealed = useRef<Focus>(undefined);

  const isOnScreen = useCallback((pageNumber: number) => {
    const { startIndex = -1, endIndex = -1 } =
      list.current?.computeVisibleIndices() ?? {};
    return pageNumber > startIndex && pageNumber <= endIndex + 1;
  }, []);

  const follow = useCallback(async () => {
    const { pageNumber, focus } = state.getState();
    if (focus && isOnScreen(pageNumber)) return;
    const own = (jump.current = list.current?.scrollToIndex({
      index: pageNumber - 1,
    }));
    await own;
    if (jump.current === own) jump.current = undefined;
  }, [state, isOnScreen]);

  useEffect(
    () =>
      state.subscribe(
        (now, before) => now.moves !== before.moves && attempt(follow),
      ),
    [state, follow],
  );

  const reveal: Reveal = useCallback(async (focus, block, share) => {
    await jump.current;
    // A block comes back whenever the user scrolls to it again.
    if (revealed.current === focus || !frame.current || !list.current) return;
    revealed.current = focus;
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

  const onScroll = () => {
    const { pageNumber, focus } = state.getState();
    const pages = list.current;
    if (!pages || jump.current || (focus && isOnScreen(focus.pageNumber)))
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

  return {
    list,
    frame,
    reveal,
    onScroll,
    onLoad: () => state.getState().pageNumber > 1 && attempt(follow),
  };
};
