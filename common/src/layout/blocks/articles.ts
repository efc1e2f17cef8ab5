import type { Box } from "../level/levelInk";
import { best, highest, lastOf } from "../lists";
import {
  extentOf,
  lengthOf,
  overlapOf,
  ratioOf,
  sizeRatio,
  toPiece,
  type Piece,
} from "../piece";
import { HEADLINE_SCALE, type Setting } from "../setting";
import {
  endsSentence,
  startsInLowerCase,
  startsListItem,
  wordCount,
} from "../wording";
import { linesIn, type Draft, type TextDraft } from "./drafts";

/** How many times wider a like column may measure, and how many times larger like type. */
const SAME_WIDTH = 1.15;
const SAME_TYPE = 1.3;
/** Against the line before it. */
const RAGGED_LINE = 0.7;
const FULL_LINE = 0.95;

/** What is read without a break: a headline with its text, or a panel. */
type Article = { drafts: Draft[]; roof?: Box; panel?: Box };

/** A paragraph that stops in the middle of a sentence. */
type OpenEnd = { lines: Piece[]; article: Article; place: number };

/** How many unfinished paragraphs back a sentence's start is looked for. */
const MOST_OPEN_ENDS = 4;
/** How many times wider or narrower the column may be in which a sentence goes on. */
const WIDEST_CHANGE = 1.6;

const isProse = (
  draft: Draft,
  { scaleOf }: Setting,
): draft is Draft & TextDraft =>
  "lines" in draft &&
  !draft.role &&
  !draft.level &&
  scaleOf(draft.lines) < HEADLINE_SCALE;

const isOpen = (lines: Piece[], { prose }: Setting) => {
  const last = lastOf(lines);
  return !endsSentence(last.text) && (lines.length > 1 || prose.has(last));
};

/** Whether the last line is as full as the one before it, so that more was to come. */
const isFull = (lines: Piece[], share: number) =>
  lines.length < 2 ||
  lengthOf(lastOf(lines)) > share * lengthOf(lines[lines.length - 2]);

const widthRatio = (before: Piece[], after: Piece[]) =>
  ratioOf(
    highest(before.slice(-3), lengthOf),
    highest(after.slice(0, 3), lengthOf),
  );

const areLikeColumns = (before: Piece[], after: Piece[]) =>
  after.length > 1 && widthRatio(before, after) < SAME_WIDTH;

/** `isNext` says that no other running text came between the two. */
const carriesOn = (
  before: Piece[],
  after: Piece[],
  isNext: boolean,
  { prose }: Setting,
) => {
  const [last, first] = [lastOf(before), after[0]];
  if (sizeRatio(last, first) > SAME_TYPE || startsListItem(first.text))
    return false;
  const isNewColumn = first.left > last.right - last.size;
  const isPastAside = first.y - last.y > (isNext ? 4 : 2) * last.size;

  const isAlike =
    after.length === 1 || widthRatio(before, after) < WIDEST_CHANGE;
  if (startsInLowerCase(first.text)) {
    if (isNewColumn && isNext) return true;
    return (
      prose.has(last) &&
      isFull(before, RAGGED_LINE) &&
      isAlike &&
      (isNewColumn || isPastAside)
    );
  }
  // A capital may be a name's, so the line before must plainly stop short of its sentence's end.
  if (!isNext || !isAlike) return false;
  const stopsShort =
    / \p{Ll}{1,4}$/u.test(last.text) &&
    isFull(before, RAGGED_LINE) &&
    prose.has(last);
  if (stopsShort && (after.length > 1 || endsSentence(first.text)))
    return (
      isNewColumn ||
      (isPastAside && Math.abs(first.left - last.left) < last.size / 2)
    );
  return (
    isNewColumn &&
    wordCount(last) > 3 &&
    isFull(before, FULL_LINE) &&
    after.length > 1
  );
};

const isText = (draft: Draft) =>
  !("level" in draft && draft.level) && linesIn(draft).length > 2;

/** A title may stand over the later columns of its article only. It then moves to the start. */
const adoptTitle = (article: Article, title: Article, { size }: Setting) => {
  const start = article.drafts.findIndex(isText);
  if (
    title === article ||
    !title.roof ||
    start < 0 ||
    title.drafts.some(isText)
  )
    return;
  if (title.roof.top < linesIn(article.drafts[start])[0].y + size)
    article.drafts.splice(start, 0, ...title.drafts.splice(0));
};

/** A footnote waits for the end of the sentence only, so that it stays near its mark. */
const splitAfterSentence = (lines: Piece[]): [Piece[], Piece[]] => {
  for (const [index, { spans }] of lines.entries()) {
    const following = [...spans.slice(1), ...(lines[index + 1]?.spans ?? [])];
    const count =
      1 +
      spans.findIndex(
        ({ word }, at) =>
          endsSentence(word.text) &&
          following[at] &&
          /^\P{Ll}/u.test(following[at].word.text) &&
          word.text.length > 4,
      );
    if (!count) continue;
    const tail = count < spans.length ? [toPiece(spans.slice(count))] : [];
    return [
      [...lines.slice(0, index), toPiece(spans.slice(0, count))],
      [...tail, ...lines.slice(index + 1)],
    ];
  }
  return [lines, []];
};

/**
 * Reads each article to its end before the next. A sentence that is cut short
 * finds its rest, and whatever stood between the two comes after.
 */
export const followArticles = (
  drafts: Draft[],
  roofs: Map<Piece, Box>,
  setting: Setting,
): Draft[] => {
  let current: Article = { drafts: [] };
  const articles = [current];
  let openEnds: OpenEnd[] = [];
  let previous: Piece[] = [];
  /** The article that an aside broke into. */
  let interrupted: Article | undefined;

  const begin = (article: Omit<Article, "drafts">) => {
    current = { ...article, drafts: [] };
    articles.push(current);
  };

  /** A column without a headline belongs under the roof above it, not to an article set into it. */
  const ownerOf = (lines: Piece[]) => {
    const [extent, { y }] = [extentOf(lines), lines[0]];
    const covers = ({ roof }: Article) =>
      roof && roof.top < y && overlapOf(roof, extent) > lengthOf(extent) / 2;
    const { roof } = current;
    if (!roof || covers(current) || y > roof.top) return current;
    const isOfItsOwn = lengthOf(roof) > 1.5 * lengthOf(extent);
    return (
      (isOfItsOwn &&
        best(articles.filter(covers), (each) => each.roof?.top ?? 0)) ||
      current
    );
  };

  for (const draft of drafts) {
    const lines = linesIn(draft);
    const { panel, isAside } = draft;
    // A caption stays near its picture, and any other aside waits for the article's end.
    const waits = isAside && !("role" in draft && draft.role);
    if (interrupted && !isAside)
      [current, interrupted] = [interrupted, undefined];
    if (panel !== current.panel || (waits && !interrupted)) {
      if (isAside) interrupted ??= current;
      begin({
        panel,
        roof:
          panel || isAside
            ? undefined
            : articles.findLast((each) => !each.panel)?.roof,
      });
    }
    const roof = roofs.get(lines[0]);
    if (roof && !panel && !isAside && "level" in draft && draft.level)
      begin({ roof });
    if (!isProse(draft, setting) || (isAside && !panel)) {
      current.drafts.push(draft);
      if ("level" in draft && draft.level && !isAside) previous = [];
      continue;
    }
    const start = openEnds.findLast(
      (end) =>
        end.article.panel === panel &&
        carriesOn(end.lines, lines, end.lines === previous, setting),
    );
    openEnds = openEnds.filter((end) => end !== start).slice(-MOST_OPEN_ENDS);
    if (start && areLikeColumns(start.lines, lines))
      adoptTitle(start.article, current, setting);
    current = start?.article ?? ownerOf(lines);
    const isPastFootnote =
      start &&
      current.drafts
        .slice(start.place)
        .some((each) => "role" in each && each.role === "footnote");
    const [ending, rest] = !start
      ? [[], lines]
      : isPastFootnote
        ? splitAfterSentence(lines)
        : [lines, []];
    start?.lines.push(...ending);
    if (rest.length)
      current.drafts.push({
        ...draft,
        lines: rest,
        continuesParagraph: Boolean(start),
      });
    previous = start && !rest.length ? start.lines : rest;
    const place = start && !rest.length ? start.place : current.drafts.length;
    if (isOpen(previous, setting))
      openEnds.push({ lines: previous, article: current, place });
  }
  return articles.flatMap((article) => article.drafts);
};
