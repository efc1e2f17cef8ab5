import { lastOf, sum } from "../lists";
import { overlapOf, sizeRatio, type Piece } from "../piece";
import { HEADLINE_SCALE, SUBHEAD_SCALE, type Setting } from "../setting";
import {
  hasLowerCase,
  isFigure,
  isInCapitals,
  sectionDepth,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "../wording";
import { linesIn, type Draft } from "./drafts";

const TITLE_SCALE = 1.7;

/** A heading's level on its page, by its type and what follows it; none for a paragraph. */
const levelOf = (
  lines: Piece[],
  following: Piece[],
  { scaleOf, isBolder }: Setting,
) => {
  const { text } = lastOf(lines);
  if (lines.length > 4 || sum(lines, wordCount) > 24) return undefined;
  if (isFigure(text) || /[.,;。]$|@/.test(text)) return undefined;
  const scale = scaleOf(lines);
  const commas = sum(lines, (line) => line.text.split(",").length - 1);
  if (scale > TITLE_SCALE) return 1;
  // Authors and their addresses are set large too.
  if (commas > 2) return undefined;
  if (scale > HEADLINE_SCALE) return 2;
  const [first] = lines;
  const opening = following.at(0)?.text;
  if (!opening || startsInLowerCase(first.text) || startsInLowerCase(opening))
    return undefined;
  const headsText =
    following.length > 1 && hasLowerCase(opening) && !startsListItem(opening);
  if (scale > SUBHEAD_SCALE && sectionDepth(first.text)) return 3;
  if (isBolder(lines) && lines.length <= 2) {
    const headsMore =
      sectionDepth(first.text) ||
      (!isBolder(following) &&
        (startsListItem(opening) || wordCount(following[0]) > 6));
    return headsText || headsMore ? 3 : undefined;
  }
  const standsOut =
    scale > SUBHEAD_SCALE || sectionDepth(text) || isInCapitals(text);
  return standsOut && headsText && lines.length === 1 && wordCount(first) <= 8
    ? 3
    : undefined;
};

const isNextLine = (last: Piece, first: Piece) =>
  sizeRatio(last, first) < 1.15 &&
  overlapOf(last, first) > 0 &&
  first.y > last.y &&
  first.y - last.y < 1.5 * last.size;

/** Joins the lines of each title, and gives headings their levels. */
export const markHeadings = (drafts: Draft[], setting: Setting): Draft[] => {
  const joined: Draft[] = [];
  for (const draft of drafts) {
    const [before, lines] = [linesIn(joined.at(-1)), linesIn(draft)];
    const isTitleLine =
      !("role" in draft) &&
      before.length &&
      lines.length &&
      isNextLine(lastOf(before), lines[0]) &&
      levelOf([...before, ...lines], [], setting);
    if (isTitleLine) before.push(...lines);
    else joined.push(draft);
  }
  return joined.map((draft, index) =>
    "grid" in draft || draft.role
      ? draft
      : {
          ...draft,
          level: levelOf(draft.lines, linesIn(joined[index + 1]), setting),
        },
  );
};
