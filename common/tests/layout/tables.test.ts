import { cellTexts, toText } from "../../src/export/text";
import { tablesOf } from "../../src/page/contents";
import { pageOf, typed } from "../support/pages";

const tablesIn = (drawing: string) =>
  tablesOf(pageOf(typed(drawing))).map(cellTexts);

test("a label and its far-off amount share a line", () => {
  const page = pageOf(
    typed("Corner Shop\n\nTOTAL                     12.50\n\nThank you"),
  );
  expect(toText([page])).toBe("Corner Shop\n\nTOTAL 12.50\n\nThank you");
});

test("empty cells, section labels and far-off currency signs keep their places", () => {
  expect(
    tablesIn(`
                       2023          2024
Income
  Sales          $    1,200    $    1,480
  Interest                             12
Costs
  Wages               (700)`),
  ).toEqual([
    [
      ["", "2023", "2024"],
      ["Income", "", ""],
      ["Sales", "$ 1,200", "$ 1,480"],
      ["Interest", "", "12"],
      ["Costs", "", ""],
      ["Wages", "(700)", ""],
    ],
  ]);
});

test("a wrapped cell stays in its row", () => {
  expect(
    tablesIn(`
Date      Details                  Amount
3 May     Card payment              12.00
          CORNER SHOP LEEDS
4 May     Transfer to the joint     80.00
          savings account`),
  ).toEqual([
    [
      ["Date", "Details", "Amount"],
      ["3 May", "Card payment CORNER SHOP LEEDS", "12.00"],
      ["4 May", "Transfer to the joint savings account", "80.00"],
    ],
  ]);
});

test("cells of wrapped sentences are rows, not columns of prose", () => {
  expect(
    tablesIn(`
Keeps every file the same on    Needs an account with the
all of your devices             storage provider
Copies the files to a second    Is off by default and free
disk every night                for anyone who asks
Sends a link that expires in    Can be given a password if
seven days                      you want one`)[0].map(([first]) => first),
  ).toEqual([
    "Keeps every file the same on all of your devices",
    "Copies the files to a second disk every night",
    "Sends a link that expires in seven days",
  ]);
});

test("rows in lower case are not taken for wrapped cells", () => {
  expect(
    tablesIn("Name    Type\nid      integer\nsize    number")[0],
  ).toHaveLength(3);
});

test("cells that were read as one run are parted", () => {
  expect(
    tablesIn(`
Item        Net   Gross
Coal  1,200.50 1,480.00
Salt     5.40     6.80`)[0][1],
  ).toEqual(["Coal", "1,200.50", "1,480.00"]);
});

test("a header below the top of a table is parted too", () => {
  expect(
    tablesIn(`
Bill     1042
Till        7
Item      Qty    Price Amount
Coal        2     4.70   9.40
Salt        1     1.20   1.20`)[0][2],
  ).toEqual(["Item", "Qty", "Price", "Amount"]);
});

test("text between two tables parts them", () => {
  const table = "Coal      12      14\nSalt       5       6";
  expect(
    tablesIn(`${table}\n\nPrices rose again in the spring.\n\n${table}`),
  ).toHaveLength(2);
});
