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

const MOST_LINES = 4;
const MOST_WORDS = 24;
const MOST_WORDS_IN_PLAIN_TYPE = 8;

const TITLE_SCALE = 1.7;
/** In sizes of the title, from the line over it. */
const FARTHEST_KICKER = 2;

/** A heading's level on its page, by its type and what follows it; none for a paragraph. */
const levelOf = (
  lines: Piece[],
  following: Piece[],
  { scaleOf, isBolder }: Setting,
) => {
  const { text } = lastOf(lines);
  if (lines.length > MOST_LINES || sum(lines, wordCount) > MOST_WORDS)
    return undefined;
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
  return standsOut &&
    headsText &&
    lines.length === 1 &&
    wordCount(first) <= MOST_WORDS_IN_PLAIN_TYPE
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

const isHeading = (draft: Draft) => "level" in draft && Boolean(draft.level);

/** A line over a title can pass for the foot of a column. It heads nothing there, so it rejoins the title. */
export const attachKickers = (drafts: Draft[]): Draft[] => {
  const headings = drafts.filter(isHeading);
  const titleUnder = (draft: Draft, index: number) => {
    const [last, next] = [
      linesIn(draft).at(-1),
      linesIn(drafts[index + 1]).at(0),
    ];
    if (!isHeading(draft) || !last || !next || next.y > last.y)
      return undefined;
    return headings.find((title) => {
      const [first] = linesIn(title);
      return (
        first.size > last.size &&
        first.y > last.y &&
        first.y - last.y < FARTHEST_KICKER * first.size &&
        overlapOf(first, last) > 0
      );
    });
  };
  const titles = drafts.map(titleUnder);
  const withKickers = (title: Draft): Draft[] => [
    ...drafts.filter((_, at) => titles[at] === title).flatMap(withKickers),
    title,
  ];
  return drafts.flatMap((draft, at) => {
    if (titles[at]) return [];
    return isHeading(draft) ? withKickers(draft) : draft;
  });
};
