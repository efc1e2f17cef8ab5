import type { PageLayout } from "@right-click/common/page/layout";
import type { Point } from "@right-click/common/page/words";
import { t } from "i18next";
import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { attempt } from "@/common/toast/toast";
import { copyAndQuote } from "@/text/reading/clipboard";
import { plainText } from "@/text/reading/outputs";
import { cropToRegion, lineAt, type Region } from "@/text/reading/pageGeometry";
import type { ResultView } from "@/text/result/services/resultView";
import { textIn } from "@/text/result/services/retype";

/** How far from a word a tap may land, in points of the screen. */
const TAP_REACH = 16;

/** A tap on the page copies or edits a line, and a drag copies the region that it spans. */
export const usePageTouches = (
  view: ResultView,
  page: PageLayout | undefined,
  toSheet: (point: Point) => Point,
  tapCopies: boolean,
) => {
  const [drawn, setDrawn] = useState<{ page?: PageLayout; region?: Region }>();
  const setRegion = (region?: Region) => setDrawn({ page, region });
  const dragStart = useRef<Point>([0, 0]);

  const toPage = ({ x, y }: { x: number; y: number }): Point => {
    const [across, down] = toSheet([x, y]);
    return [across * (page?.width ?? 0), down * (page?.height ?? 0)];
  };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd(({ x, y }, isTap) => {
      if (!page || !isTap) return;
      const point = toPage({ x, y });
      const line = lineAt(
        page,
        point,
        toPage({ x: x + TAP_REACH, y })[0] - point[0],
      );
      setRegion(undefined);
      if (!line) return view.clearFocus();
      const place = { pageNumber: page.number, ...line };
      const correct = () => view.focusOn({ kind: "line", ...place });
      if (!tapCopies) return correct();
      view.focusOn({ kind: "copied", ...place });
      const button = { label: t("ocr.editor.correct"), run: correct };
      attempt(() => copyAndQuote(textIn(page, line), undefined, button));
    });

  const select = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(8)
    .onBegin((event) => (dragStart.current = toPage(event)))
    .onStart(view.clearFocus)
    .onUpdate((event) => setRegion([dragStart.current, toPage(event)]))
    .onEnd((event, isComplete) => {
      if (!page || !isComplete) return setRegion(undefined);
      const chosen: Region = [dragStart.current, toPage(event)];
      setRegion(chosen);
      attempt(() => copyAndQuote(plainText([cropToRegion(page, chosen)])));
    });

  return {
    region: drawn?.page === page ? drawn?.region : undefined,
    tap,
    select,
  };
};
