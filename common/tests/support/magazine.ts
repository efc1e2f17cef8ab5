import type { PageInk } from "../../src/page/ink";
import type { PageWords } from "../../src/page/pageWords";
import type { TextRun, Word } from "../../src/page/words";
import { rectangle } from "./pages";

const VOCABULARY =
  "the a of and to in was for on with that it as by from council river harbour market winter people village railway bridge morning between another government evening station measure journey whether opened carried believed remained quickly".split(
    " ",
  );
const [WIDTH, LEADING, SIZE] = [160, 12, 10];

/** Columns and rows of the page's grid, the last ones excluded. */
type Area = { from: number; to: number; top: number; bottom: number };
type Slot = { x: number; y: number; width: number };

const widthOf = (text: string, size: number) =>
  (text.length - 0.45 * (text.match(/[ijlrt.]/g)?.length ?? 0)) * 0.5 * size;

const capitalise = (text: string) => text[0].toUpperCase() + text.slice(1);

/**
 * A page of articles, set as newspapers and magazines set them. `articles`
 * holds each one's words in order; captions, quotes and boxes are in none.
 */
export const magazinePage = (seed: number) => {
  let state = Math.imul(seed + 1, 2654435761);
  const random = () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (state >>> 8) / 2 ** 24;
  };
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));
  const anyWord = () => VOCABULARY[between(0, VOCABULARY.length - 1)];

  const columnCount = between(2, 6);
  const gutter = [5, 9, 14, 20][between(0, 3)];
  const hasRules = gutter < 6 || random() < 0.3;
  const isJustified = random() < 0.7;
  const runs: TextRun[] = [];
  const articles: Word[][] = [];
  const ink: PageInk = { rules: [], fills: [], pictures: [], unread: [] };

  const xOf = (column: number) => 40 + column * (WIDTH + gutter);
  const yOf = (row: number) => 60 + row * LEADING;
  const spanOf = ({ from, to }: Area) => xOf(to) - xOf(from) - gutter;
  const boxOf = (area: Area, margin = 0) =>
    rectangle(
      xOf(area.from) - margin,
      yOf(area.top) - margin,
      spanOf(area) + 2 * margin,
      (area.bottom - area.top) * LEADING + 2 * margin,
    );

  const setLine = (
    texts: string[],
    { x, y }: Slot,
    size: number,
    space = 0.3 * size,
  ) => {
    let left = x;
    const words = texts.map((text) => {
      const box = rectangle(
        left + random() - 0.5,
        y + random() - 0.5,
        widthOf(text, size),
        size,
      );
      left += widthOf(text, size) + space;
      return { text, box, confidence: 1 };
    });
    runs.push({ words });
    return words;
  };

  /** Pours paragraphs into the slots, and ends the last sentence in the last one. */
  const pour = (slots: Slot[], size: number, paragraphEnds = 0.12) => {
    let [isNewParagraph, isNewSentence, next] = [true, true, anyWord()];
    return slots.flatMap((slot, index) => {
      const indent = isNewParagraph && index ? size : 0;
      isNewParagraph =
        index === slots.length - 1 ||
        (!isNewParagraph && random() < paragraphEnds);
      const texts: string[] = [];
      let room =
        (slot.width - indent) * (isNewParagraph ? 0.4 + random() / 2 : 1);
      while (!texts.length || widthOf(`${next}.`, size) < room) {
        const text = isNewSentence ? capitalise(next) : next;
        isNewSentence = random() < 0.06;
        texts.push(isNewSentence ? `${text}.` : text);
        room -= widthOf(texts.at(-1) ?? "", size) + 0.3 * size;
        next = anyWord();
      }
      if (isNewParagraph && !isNewSentence) texts.push(`${texts.pop()}.`);
      isNewSentence ||= isNewParagraph;
      const stretch =
        isJustified && !isNewParagraph && texts.length > 2
          ? (room + 0.3 * size) / (texts.length - 1)
          : 0;
      return setLine(
        texts,
        { ...slot, x: slot.x + indent },
        size,
        0.3 * size + stretch,
      );
    });
  };

  const slotsOf = (
    x: number,
    y: number,
    width: number,
    count: number,
    leading: number,
  ) =>
    Array.from({ length: count }, (_, at) => ({
      x,
      y: y + at * leading,
      width,
    }));

  const setHeadline = (area: Area, size: number) => {
    const texts = [capitalise(anyWord())];
    const room = spanOf(area) * (0.5 + random() / 2);
    for (
      let next = anyWord();
      widthOf([...texts, next].join(" "), size) < room;
      next = anyWord()
    )
      texts.push(next);
    return setLine(
      texts,
      { x: xOf(area.from), y: yOf(area.top), width: room },
      size,
    );
  };

  const setPicture = (area: Area) => {
    ink.pictures.push(
      boxOf({ ...area, top: area.top + 0.5, bottom: area.bottom - 3 }),
    );
    if (random() < 0.8)
      pour(
        slotsOf(
          xOf(area.from),
          yOf(area.bottom - 2.7),
          spanOf(area),
          between(1, 2),
          9,
        ),
        8,
        0,
      );
  };
  const setQuote = (area: Area) =>
    pour(
      slotsOf(xOf(area.from), yOf(area.top + 1.5), spanOf(area), 4, 20),
      16,
      0,
    );
  const setBox = (area: Area) => {
    ink.fills.push(
      boxOf({ ...area, top: area.top + 1, bottom: area.bottom - 1 }, 1),
    );
    pour(
      slotsOf(
        xOf(area.from) + 6,
        yOf(area.top + 1.5),
        spanOf(area) - 12,
        7,
        11,
      ),
      9,
    );
  };

  const setArticle = (area: Area) => {
    const { from, to, top, bottom } = area;
    // A headline runs over all the columns, or stands in the first one.
    const title = {
      ...area,
      to: random() < 0.2 ? from + 1 : to,
      bottom: top + 3,
    };
    const words = setHeadline(
      title,
      title.to - from > 1 ? between(18, 28) : between(15, 18),
    );
    const taken = [title];
    let inner: Area | undefined;
    if (to - from > 1 && bottom - top > 40 && random() < 0.3) {
      const start = from + between(0, 1);
      inner = {
        from: start,
        to: start + to - from - 1,
        top: bottom - 16,
        bottom,
      };
      taken.push({ ...inner, top: inner.top - 2 });
    }
    const floor = inner ? inner.top - 2 : bottom;
    if (floor - top > 22 && random() < 0.7) {
      const start = between(from, to - 1);
      const row = random() < 0.4 ? top + 3 : between(top + 7, floor - 14);
      const aside = {
        from: start,
        to: between(start + 1, to),
        top: row,
        bottom: row + 10,
      };
      taken.push(aside);
      (row > top + 3
        ? [setPicture, setQuote, setBox][between(0, 2)]
        : setPicture)(aside);
    }
    const isFree = (column: number, row: number) =>
      !taken.some(
        (each) =>
          column >= each.from &&
          column < each.to &&
          row >= each.top &&
          row < each.bottom,
      );
    const slots: Slot[] = [];
    for (let column = from; column < to; column++)
      for (let row = top; row < bottom; row++)
        if (isFree(column, row))
          slots.push({ x: xOf(column), y: yOf(row), width: WIDTH });
    articles.push([...words, ...pour(slots, SIZE)]);
    if (inner) setArticle(inner);
  };

  const divide = (area: Area) => {
    const { from, to, top, bottom } = area;
    const choice = random();
    if (choice < 0.45 && bottom - top > 36) {
      const row = between(top + 16, bottom - 18);
      const [x, y] = [xOf(from), yOf(row + 1)];
      if (hasRules)
        ink.rules.push({
          from: [x, y],
          to: [x + spanOf(area), y],
          thickness: 1,
        });
      divide({ ...area, bottom: row });
      divide({ ...area, top: row + 2 });
    } else if (choice < 0.75 && to - from > 2) {
      const column = between(from + 1, to - 1);
      const x = xOf(column) - gutter / 2;
      if (hasRules)
        ink.rules.push({
          from: [x, yOf(top)],
          to: [x, yOf(bottom)],
          thickness: 1,
        });
      divide({ ...area, to: column });
      divide({ ...area, from: column });
    } else setArticle(area);
  };
  divide({ from: 0, to: columnCount, top: 0, bottom: 90 });

  // A detector now and then runs across a narrow gutter.
  for (const { words } of gutter < 10 ? runs : []) {
    const [x, y] = words.at(-1)?.box[1] ?? [NaN, NaN];
    const beyond = runs.find(
      ({ words: [first] }) =>
        first &&
        Math.hypot(first.box[0][0] - x - gutter, first.box[0][1] - y) < 2,
    );
    if (beyond && random() < 0.3) words.push(...beyond.words.splice(0));
  }
  const page: PageWords = {
    width: xOf(columnCount) + 40,
    height: yOf(95),
    rotation: 0,
    runs,
    ink,
  };
  return { page, articles };
};

/** The articles whose words do not come in order, with no other article's between. */
export const brokenArticles = (articles: Word[][], read: Word[]) => {
  const boxes = new Set(articles.flat().map((word) => word.box));
  const order = read.map((word) => word.box).filter((box) => boxes.has(box));
  return articles.filter((words) => {
    const start = order.indexOf(words[0].box);
    return words.some((word, at) => order[start + at] !== word.box);
  });
};
