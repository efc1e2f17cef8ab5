import { centreOf } from "@right-click/common/page/geometry";
import { centredRect, type Size } from "@right-click/workbench/image/geometry";
import compact from "lodash/compact";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";
import { EmptyState } from "@/common/components/EmptyState";
import { Spinner } from "@/common/components/Spinner";
import { useWheel } from "@/hooks/useWheel";
import { SHEET_MARGIN, useZoom } from "@/hooks/useZoom";
import { messageOf } from "@/i18n/messageOf";
import { outlinesOf } from "@/text/reading/pageGeometry";
import { PageControls } from "@/text/result/components/page/PageControls";
import { PageMarks } from "@/text/result/components/page/PageMarks";
import { Sweep } from "@/text/result/components/page/Sweep";
import { usePagePicture } from "@/text/result/hooks/usePagePicture";
import { usePageTouches } from "@/text/result/hooks/usePageTouches";
import type { ResultView } from "@/text/result/services/resultView";
import { usePageStyles } from "@/text/result/styles/usePageStyles";

interface PagePaneProps {
  view: ResultView;
  tapCopies: boolean;
  isBusy: boolean;
}

const fitSheet = (shape: Size, { width, height }: Size) => {
  const inner = {
    width: width - SHEET_MARGIN * 2,
    height: height - SHEET_MARGIN * 2,
  };
  const fitted = centredRect(inner, shape.width / shape.height);
  return {
    width: Math.max(1, fitted.width),
    height: Math.max(1, fitted.height),
  };
};

const NoPicture = ({ error }: { error: unknown }) =>
  error ? (
    <EmptyState icon="file-hidden" title={messageOf(error)} />
  ) : (
    <Spinner />
  );

/** The page on show, with its words marked. A drag pans it when zoomed, and otherwise copies. */
export const PagePane = ({ view, tapCopies, isBusy }: PagePaneProps) => {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const { pageNumber, focus, query } = useStore(view.state);
  const desk = useRef<View>(null);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [isToolOn, setToolOn] = useState(false);
  const { page, picture, sharpUri, error } = usePagePicture(
    view.reading,
    pageNumber,
    zoom > 1,
  );
  const shape = page ?? picture;
  const sheet = fitSheet(shape ?? { width: 1, height: 1 }, room);
  const lens = useZoom(sheet, room, setZoom);
  const { region, tap, select } = usePageTouches(
    view,
    page,
    lens.toSheet,
    tapCopies,
  );
  const dragCopies = zoom === 1 || isToolOn;

  useWheel(desk, lens.onWheel);

  const revealFocus = useEffectEvent(() => {
    const box =
      page && focus?.pageNumber === page.number && outlinesOf(page, focus)[0];
    if (!page || !box) return;
    const [x, y] = centreOf(box);
    lens.reveal([x / page.width, y / page.height]);
  });
  useEffect(() => revealFocus(), [focus, page]);

  const gesture = Gesture.Race(
    Gesture.Simultaneous(lens.pinch, lens.pan.minPointers(dragCopies ? 2 : 1)),
    select.enabled(dragCopies && page !== undefined),
    tap,
  );

  return (
    <View style={styles.pane}>
      <GestureDetector gesture={gesture}>
        <View
          ref={desk}
          collapsable={false}
          style={styles.desk}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width && setRoom(layout)
          }
        >
          {shape && !error ? (
            <Animated.View
              accessible
              role="img"
              aria-label={t("workbench.page", { number: pageNumber })}
              style={[styles.sheet, sheet, lens.style]}
            >
              {compact([picture?.uri, sharpUri]).map((uri, layer) => (
                <Image
                  key={`${pageNumber} ${layer}`}
                  aria-hidden
                  source={{ uri }}
                  resizeMode="stretch"
                  fadeDuration={0}
                  style={StyleSheet.absoluteFill}
                />
              ))}
              {!picture && <Spinner />}
              {page && picture && (
                <PageMarks
                  {...{ page, focus, region }}
                  query={query ?? ""}
                  unit={page.width / sheet.width / zoom}
                />
              )}
              {!page && isBusy && <Sweep distance={sheet.height} />}
            </Animated.View>
          ) : (
            <NoPicture error={isBusy ? null : error} />
          )}
        </View>
      </GestureDetector>
      <PageControls
        view={view}
        zoom={zoom}
        canCopy={page !== undefined}
        tapCopies={tapCopies}
        isToolOn={isToolOn}
        onToggleTool={() => setToolOn(!isToolOn)}
        onZoom={lens.zoomTo}
      />
    </View>
  );
};
