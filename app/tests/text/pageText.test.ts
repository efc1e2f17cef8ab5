import { toText } from "@right-click/common/export/text";
import { mapWords, wordsOf } from "@right-click/common/page/contents";
import {
  cropToRegion,
  lineAt,
  standUpright,
} from "@/text/reading/pageGeometry";
import { summarise } from "@right-click/common/search/pageText";
import { countHits, findHits } from "@/text/result/services/find";
import { findLinks } from "@/text/result/services/links";
import { retype, textIn } from "@/text/result/services/retype";
import { lineOf, pageOf, tablePageOf } from "../support/pageLayouts";

const table = tablePageOf([
  ["Item", "Count", "Price"],
  ["Tea", "", "3.00"],
  ["Cake", "2", "9.50"],
]);

describe("Find", () => {
  const page = pageOf("The Café is ser-\nviced by the\ncafe (a+b)");

  test.each([
    [
      "CAFE",
      [
        [1, 1],
        [7, 7],
      ],
    ],
    ["serviced", [[3, 4]]],
    [
      "the  café",
      [
        [0, 1],
        [6, 7],
      ],
    ],
    ["(a+", [[8, 8]]],
    [" ", []],
  ])(
    "“%s” marks its words, and the summary counts as many",
    (query, ranges) => {
      expect(
        findHits(page, query).map(({ first, last }) => [first, last]),
      ).toEqual(ranges);
      expect(countHits(summarise(page).text, query)).toBe(ranges.length);
    },
  );

  test("a table's row is one line", () => {
    expect(summarise(table).text).toBe(
      "Item Count Price\nTea 3.00\nCake 2 9.50\n",
    );
  });
});

describe("a correction", () => {
  const line = { first: 0, last: 3 };

  test.each([
    ["pay the fall sum", ["pay", "the", "fall", "sum"]],
    ["pay the whole of the sum", ["pay", "the", "whole of the", "sum"]],
    ["pay the sum", ["pay", "the", "", "sum"]],
    ["pay the fullsum", ["pay", "the", "fullsum", ""]],
    ["repay the full sums", ["repay", "the", "full", "sums"]],
    ["pay the", ["pay", "the", "", ""]],
    ["", ["", "", "", ""]],
  ])("to “%s” leaves the other words in their boxes", (typed, words) => {
    expect(
      wordsOf(retype(pageOf("pay the full sum"), line, typed)).map(
        ({ text }) => text,
      ),
    ).toEqual(words);
  });

  test("always reads as it was typed, however often it is made", () => {
    let seed = 7;
    const below = (limit) => (seed = (seed * 48_271) % 2_147_483_647) % limit;
    let page = pageOf("a ab b a");
    for (let round = 0; round < 500; round++) {
      const typed = Array.from(
        { length: below(6) },
        () => ["a", "b", "ab", "ba"][below(4)],
      ).join(" ");
      page = retype(page, line, typed);
      expect(textIn(page, line)).toBe(typed);
    }
  });

  test("adds no spaces to Japanese", () => {
    const page = mapWords(pageOf("東 京 部 庁"), (word, at) => ({
      ...word,
      isJoinedToPrevious: at > 0,
    }));
    expect(
      wordsOf(retype(page, line, "東京都庁")).map(({ text }) => text),
    ).toEqual([..."東京都庁"]);
  });

  test("that accepts a doubtful word ends the doubt", () => {
    const page = pageOf("pay? the? sum");
    expect(
      summarise(retype(page, { first: 1, last: 1 }, "the")).doubtCount,
    ).toBe(1);
  });
});

test.each([
  [
    "See www.example.com/a, or write to ana@example.org.",
    ["https://www.example.com/a", "mailto:ana@example.org"],
  ],
  [
    "Call +44 (0)20 7946 0958 or (555) 010-4477",
    ["tel:+442079460958", "tel:5550104477"],
  ],
  ["Tel: 07-388 2218", ["tel:073882218"]],
  ["javascript:alert(1) file:///etc/passwd ftp://example.com", []],
  ["It was late.It cost 1 234 567.00 on 2024-01-15", []],
])("the links in “%s”", (text, hrefs) => {
  expect(findLinks(lineOf(text).words).map(({ href }) => href)).toEqual(hrefs);
});

test("a region of a table gives just its cells, whichever way it is dragged", () => {
  expect(
    toText([
      cropToRegion(table, [
        [300, 90],
        [100, 30],
      ]),
    ]),
  ).toBe("\t3.00\n2\t9.50");
});

test.each([
  [0, [50, 40]],
  [90, [1360, 50]],
  [180, [950, 1360]],
  [270, [40, 950]],
])("a touch finds its line on a page turned by %d°", (rotation, point) => {
  const page = standUpright({ ...pageOf("one two\nthree four"), rotation });
  expect(lineAt(page, point, 5)).toEqual({ first: 2, last: 3 });
  expect(lineAt(page, [500, 500], 5)).toBeUndefined();
});
