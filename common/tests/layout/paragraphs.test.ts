import { toMarkdown } from "../../src/export/markdown";
import { blockText, toText } from "../../src/export/text";
import { pageOf, run, typed } from "../support/pages";

const blocksOf = (runs) =>
  pageOf(runs).blocks.map((block) => [block.type, blockText(block)]);

test.each([
  ["exam-", "ple", "example"],
  ["INTRO-", "DUCTION", "INTRODUCTION"],
  ["Bücher¬", "regal", "Bücherregal"],
  ["Anglo-", "Saxon", "Anglo-Saxon"],
  ["10-", "20", "10-20"],
  ["self-", "evident", "self-evident"],
  ["state-of-", "the-art", "state-of-the-art"],
  ["co-", "op", "co-op"],
])("%s and %s at a line break are %s", (head, tail, whole) => {
  const page = typed(
    `The co-op printed these words: ${head}\n${tail} and so on.`,
  );
  expect(blocksOf(page)).toEqual([
    ["paragraph", `The co-op printed these words: ${whole} and so on.`],
  ]);
});

test("an indent, a short line or a gap starts a paragraph", () => {
  const page = typed(`
   The first paragraph starts with an indent
and fills its last line right up to the end.
   The second one starts with an indent too
and then stops short.
The third has neither an indent nor a gap,
and it also fills its last line to the end.

The fourth comes after a gap.`);
  expect(blocksOf(page).map(([, text]) => text.slice(0, 10))).toEqual([
    "The first ",
    "The second",
    "The third ",
    "The fourth",
  ]);
});

test.each([
  ["an address", "Acme Trading Ltd\n12 High Street\nLondon N1 4AB"],
  ["a telephone number", "Acme Trading Ltd\n(202) 555-0100"],
  [
    "fields of one width",
    "TAX ID NO : 000181747712 A\nINVOICE NO : 18418/102/T02\nCASHIER NO : 12 TILL 4 AM",
  ],
  [
    "a centred address",
    "CORNER MART TRADING COMPANY\nUNIT 12 OLD MARKET SQUARE N\n          LEEDS\nOPEN EVERY DAY FROM 8 TO 20",
  ],
])("%s keeps its lines, with no empty ones between", (_kind, drawing) => {
  const page = pageOf(typed(drawing));
  expect(toText([page])).toBe(drawing.replace(/^ +/gm, ""));
});

test("bullets and numbers make list items, not a table", () => {
  const page = typed(`
•   Bread from the bakery on the corner of
    the square
•   Milk
1.  Preheat the oven
2.  Wait`);
  expect(blocksOf(page)).toEqual([
    ["listItem", "• Bread from the bakery on the corner of the square"],
    ["listItem", "• Milk"],
    ["listItem", "1. Preheat the oven"],
    ["listItem", "2. Wait"],
  ]);
});

test("headings are ranked by size, and a title's lines are one", () => {
  const body =
    "Plain text that is long enough to be the usual\nsize on this page, over two lines of it.";
  const { blocks } = pageOf([
    run("Rivers Of", 20, 0, 24),
    run("The North", 20, 26, 24),
    run("Sources", 20, 70, 15),
    ...typed(`${body}\n\n2.1 Springs\n\n${body}`, 20, 100),
  ]);
  expect(blocks.map((block) => block.level)).toEqual([
    1,
    2,
    undefined,
    3,
    undefined,
  ]);
  expect(blockText(blocks[0])).toBe("Rivers Of The North");
});

test("a drop capital joins its word", () => {
  const page = typed(
    `
    hen the rain stopped we went
    down to the river and found it
    had risen over the path and the
lower field during the night.`,
    20,
    7,
  );
  expect(blocksOf([...page, run("W", 20, 20, 36)])).toEqual([
    [
      "paragraph",
      "When the rain stopped we went down to the river and found it had risen over the path and the lower field during the night.",
    ],
  ]);
});

test.each([
  ["https://example.org/river-", "notes/2020", ""],
  ["https://example.org/", "notes/2020", ""],
  ["www.example.", "org", ""],
  ["https://example.org/", "and", " "],
  ["www.example.org.", "Then", " "],
])("the address %s meets %s", (head, tail, space) => {
  const page = typed(
    `The notes are kept on the web at ${head}\n${tail} for all.`,
  );
  expect(toText([pageOf(page)]).replace(/\s+/g, " ")).toContain(
    head + space + tail,
  );
});

test("a bold line in the usual size is a heading", () => {
  const body =
    "Plain text that is long enough to be the usual\nsize on this page, over two lines of it.";
  const runs = [
    ...typed(body),
    run("Springs and wells", 20, 46, 10, { isBold: true }),
    ...typed(body, 20, 59),
  ];
  expect(blocksOf(runs).map(([type]) => type)).toEqual([
    "paragraph",
    "heading",
    "paragraph",
  ]);
});

test.each([
  [
    "its signs",
    "def count(rows):\n    for row in rows:\n        total += size(row)\n\n    return total",
    {},
  ],
  [
    "its font",
    "north wing\n    upper floor-\n    cellar",
    { isFixedWidth: true },
  ],
])("code, known by %s, keeps its lines and indents", (_sign, code, font) => {
  const lines = typed(code, 20, 80).map(({ words }) => ({
    words: words.map((word) => ({ ...word, ...font })),
  }));
  const page = pageOf([
    ...typed(
      "Plain text that is long enough to be the usual\nsize on this page, over two lines of it.",
    ),
    ...lines,
  ]);
  expect(toText([page])).toContain(code);
  expect(toMarkdown([page])).toContain(`\`\`\`\n${code}\n\`\`\``);
});

test("a sign that OCR set apart in code is closed up, if no letter fits before it", () => {
  const code = "def count(rows)\n    total = sum_of(rows)\n    return total ;";
  const page = pageOf([...typed(code), run(":", 96, 20)]);
  expect(toText([page])).toBe(code.replace(")", "):"));
});
