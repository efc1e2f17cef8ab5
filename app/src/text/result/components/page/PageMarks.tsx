import { wordsOf } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";
import {
  cornersOf,
  isInRegion,
  outlinesOf,
  type Region,
} from "@/text/reading/pageGeometry";
import { isDoubtful, isGap } from "@right-click/common/search/pageText";
import { Boxes } from "@/text/result/components/page/Boxes";
import { findHits } from "@/text/result/services/find";
import type { Focus } from "@/text/result/services/resultView";
import { inks } from "@/text/result/styles/inks";

interface PageMarksProps {
  page: PageLayout;
  query: string;
  focus: Focus | null;
  region?: Region;
  /** The page's units in one point of the screen. */
  unit: number;
}

/** The boxes over a page's words. */
export const PageMarks = ({
  page,
  query,
  focus,
  region,
  unit,
}: PageMarksProps) => {
  const words = useMemo(
    () => wordsOf(page).filter((word) => word.text || isGap(word)),
    [page],
  );
  const lasting = useMemo(() => {
    // Doubts would pass for hits, so they make way while Find is on.
    const doubts = query ? [] : words.filter(isDoubtful);
    const hits = findHits(page, query).flatMap((hit) => outlinesOf(page, hit));
    return (
      <>
        <Boxes
          boxes={words.map(({ box }) => box)}
          ink={inks.word}
          opacity={0.11}
        />
        <Boxes
          boxes={doubts.map(({ box }) => box)}
          ink={inks.doubt}
          opacity={0.35}
        />
        <Boxes boxes={hits} ink={inks.hit} opacity={0.5} />
      </>
    );
  }, [page, words, query]);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${page.width} ${page.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {lasting}
      {focus?.pageNumber === page.number && (
        <Boxes
          boxes={outlinesOf(page, focus)}
          ink={
            focus.kind === "hit" || focus.kind === "doubt"
              ? inks.currentHit
              : inks.word
          }
          opacity={0.2}
          outline={unit * 2}
        />
      )}
      {region && (
        <>
          <Boxes
            boxes={[cornersOf(region)]}
            ink={inks.word}
            opacity={0.06}
            outline={unit * 1.5}
          />
          <Boxes
            boxes={words
              .map(({ box }) => box)
              .filter((box) => isInRegion(box, region))}
            ink={inks.word}
            opacity={0.3}
          />
        </>
      )}
    </Svg>
  );
};
