import { marked } from "marked";

import { toFlow } from "../../src/export/flow";
import { toMarkdown } from "../../src/export/markdown";
import { toText } from "../../src/export/text";
import { pageOf, rectangle, run, typed } from "../support/pages";

const BODY =
  "Plain text that is long enough to be the usual\nsize on this page, over two lines of it.";

const documentOf = (...pages) =>
  pages.map((runs, index) => ({ ...pageOf(runs), number: index + 1 }));

const framed = (number, drawing) => [
  run("Annual report of the river trust", 20, 20),
  ...typed(drawing, 20, 300),
  run(`Sheet ${number + 40}`, 20, 770),
];

const OVERLEAF = documentOf(
  framed(
    1,
    "The river rises in the hills and runs\nnorth until it slows down and then wi-",
  ),
  framed(2, "dens to a brown stream that floods the\nmeadows in spring."),
);
const SENTENCE =
  "The river rises in the hills and runs north until it slows down and then widens to a brown stream that floods the meadows in spring.";

test("Markdown leaves running heads out, and a sentence goes on overleaf", () => {
  expect(toMarkdown(OVERLEAF)).toBe(`${SENTENCE}\n`);
});

test("plain text keeps running heads, outside the sentence", () => {
  const head = "Annual report of the river trust";
  expect(toText(OVERLEAF).split("\n\n")).toEqual([
    head,
    SENTENCE,
    "Sheet 41",
    head,
    "Sheet 42",
  ]);
});

test("a line in the margin that differs from page to page is no running head", () => {
  const bill = (total) => [
    ...typed(BODY, 20, 300),
    run(`Total due ${total}`, 20, 770),
  ];
  expect(toMarkdown(documentOf(bill(120), bill(75)))).toMatch(
    /due 120[^]*due 75/,
  );
});

test("headings rank over the whole document, by size and then by number", () => {
  const section = (title, size, y) => [
    run(title, 20, y, size),
    ...typed(BODY, 20, y + 45),
  ];
  const pages = documentOf(
    [...section("Rivers", 30, 150), ...section("1 Sources", 18, 300)],
    [...section("1.1 Springs", 18, 150), ...section("2 Mouths", 19, 300)],
  );
  expect(toMarkdown(pages).match(/^#.*/gm)).toEqual([
    "# Rivers",
    "## 1 Sources",
    "### 1.1 Springs",
    "## 2 Mouths",
  ]);
});

test("lists keep their nesting, also overleaf with another margin", () => {
  const pages = documentOf(
    typed("1. Check the hall\n    • Stack the chairs", 20, 300),
    typed("    • Close the windows\n2. Lock the door", 70, 300),
  );
  expect(marked.parse(toMarkdown(pages)).replaceAll("\n", "")).toBe(
    "<ol><li>Check the hall<ul><li>Stack the chairs</li><li>Close the windows</li></ul></li><li>Lock the door</li></ol>",
  );
});

test("a picture stands before the block that follows it", () => {
  const page = {
    ...pageOf(typed(`${BODY}\n\n\n${BODY}`)),
    pictures: [{ box: rectangle(0, 0, 9, 9), beforeBlock: 1 }],
  };
  expect(toFlow([page]).map(({ type }) => type)).toEqual([
    "paragraph",
    "picture",
    "paragraph",
  ]);
});

test("invoice numbers that count up are no page numbers, and an account is kept once", () => {
  const bill = (number) => [
    run(`Invoice no. ${number}`, 20, 20),
    ...typed(BODY, 20, 300),
    run("Pay to account 40917722", 20, 770),
  ];
  expect(toMarkdown(documentOf(bill(17), bill(18))).match(/\d+/g)).toEqual([
    "17",
    "40917722",
    "18",
  ]);
});
