import { wordsOf } from "@right-click/common/page/contents";
import type { Block, PageLayout } from "@right-click/common/page/layout";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { attempt } from "@/common/toast/toast";
import { settings } from "@/storage/settings";
import {
  LinesText,
  type Marking,
} from "@/text/result/components/text/LinesText";
import { TableText } from "@/text/result/components/text/TableText";
import type { Reveal } from "@/text/result/hooks/useTextScroll";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

interface BlockTextProps extends Marking {
  page: PageLayout;
  block: Block;
  /** A line straight under another, with no gap between them. */
  isStacked: boolean;
  reveal: Reveal;
}

export const BlockText = ({
  page,
  block,
  isStacked,
  reveal,
  ...marking
}: BlockTextProps) => {
  const styles = useTextStyles();
  const keepsLineBreaks = settings.use((state) => state.keepLineBreaks);
  const frame = useRef<View>(null);
  const { focus, marksOf } = marking;
  const words = wordsOf({ ...page, blocks: [block] });
  // Text inside text cannot be measured on phones, so its place is estimated.
  const share = focus
    ? (focus.first - marksOf(words[0]).index) / words.length
    : -1;

  useEffect(() => {
    const view = frame.current;
    if (focus && view && share >= 0 && share < 1)
      attempt(() => reveal(focus, view, share));
  }, [focus, share, reveal]);

  return (
    <View ref={frame} collapsable={false} style={isStacked && styles.stacked}>
      {block.type === "table" ? (
        <TableText page={page} table={block} {...marking} />
      ) : (
        <LinesText
          {...marking}
          lines={block.lines}
          keepsLineBreaks={keepsLineBreaks || block.role === "code"}
          style={
            block.type === "heading"
              ? styles[`heading${block.level}`]
              : [styles.body, block.role === "code" && styles.code]
          }
        />
      )}
    </View>
  );
};
