import type { Line } from "@right-click/common/page/layout";
import type { Word } from "@right-click/common/page/words";
import { openURL } from "expo-linking";
import { Fragment } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";
import { attempt } from "@/common/toast/toast";
import {
  isGap,
  isInRange,
  printedPieces,
  runningPieces,
  type WordRange,
} from "@right-click/common/search/pageText";
import type { WordMarks } from "@/text/result/services/marks";
import type { Focus } from "@/text/result/services/resultView";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

/** Shown where print could not be read. */
const GAP = "\u00a0?\u00a0";

/** What each part of a page's text needs in order to show and answer its marks. */
export interface Marking {
  marksOf: (word: Word) => WordMarks;
  focus: Focus | null;
  onChoose: (kind: Focus["kind"], range: WordRange) => void;
}

interface LinesTextProps extends Marking {
  lines: Line[];
  keepsLineBreaks: boolean;
  style: StyleProp<TextStyle>;
}

/** Running text in which a line can be touched. Only marked words are elements of their own. */
export const LinesText = ({
  lines,
  keepsLineBreaks,
  style,
  marksOf,
  focus,
  onChoose,
}: LinesTextProps) => {
  const styles = useTextStyles();
  const pieces = keepsLineBreaks
    ? printedPieces(lines)
    : runningPieces(lines, " ");

  const showWord = (word: Word, piece: string) => {
    const { index, isDoubt, isHit, href } = marksOf(word);
    const isUnread = isGap(word);
    if (!(piece || isUnread) || !(isDoubt || isHit || href)) return piece;
    const letters = isUnread ? GAP : piece.trimEnd();
    const isCurrent =
      (focus?.kind === "hit" || focus?.kind === "doubt") &&
      isInRange(index, focus);
    const check = isDoubt
      ? () => onChoose("doubt", { first: index, last: index })
      : undefined;
    return (
      <Fragment key={index}>
        {isUnread && " "}
        <Text
          role={href ? "link" : undefined}
          onPress={href ? () => attempt(() => openURL(href)) : check}
          style={[
            isDoubt && styles.doubt,
            href && styles.link,
            isHit && styles.hit,
            isCurrent && styles.currentMark,
          ]}
        >
          {letters}
        </Text>
        {isUnread ? " " : piece.slice(letters.length)}
      </Fragment>
    );
  };

  const showLine = ({ words, indent = 0 }: Line, at: number) => {
    const first = marksOf(words[0]).index;
    return (
      <Text
        key={first}
        style={focus?.kind === "line" && focus.first === first && styles.focus}
        onPress={() =>
          onChoose("line", { first, last: first + words.length - 1 })
        }
      >
        {keepsLineBreaks && " ".repeat(indent)}
        {words.map((word, place) => showWord(word, pieces[at][place]))}
      </Text>
    );
  };

  return (
    <Text selectable style={style}>
      {lines.map(showLine)}
    </Text>
  );
};
