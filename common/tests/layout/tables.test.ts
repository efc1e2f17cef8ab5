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

test("cells that are centred beside a wrapped one share its row", () => {
  const runs = [
    ...typed("Room     Work                 Cost"),
    ...typed("Replace the step\nAnd The Rail", 65, 40),
    ...typed("Porch                          410", 20, 46.5),
    ...typed("Lay felt between\nJoists And Fit\nA New Hatch", 65, 73),
    ...typed("Attic                        1,280", 20, 86),
    ...typed("Cellar   Clear the drain        95", 20, 119),
  ];
  expect(tablesOf(pageOf(runs)).map(cellTexts)[0].slice(1, 3)).toEqual([
    ["Porch", "Replace the step And The Rail", "410"],
    ["Attic", "Lay felt between Joists And Fit A New Hatch", "1,280"],
  ]);
});

test("new headings start a new table", () => {
  const table =
    "Item     Net     Tax\nCoal    9.40    1.88\nSalt    1.20    0.24";
  expect(tablesIn(`${table}\n\n${table}`).map(({ length }) => length)).toEqual([
    3, 3,
  ]);
});

test("a form's first field is no header", () => {
  const [table] = tablesOf(
    pageOf(typed("To:      Ida Marsh\nFrom:    Jon Brook")),
  );
  expect([cellTexts(table)[0], table.headerRows]).toEqual([
    ["To:", "Ida Marsh"],
    0,
  ]);
});

test.each([
  [
    "addresses",
    ["Ida Marsh", "4 Mill Lane", "Leeds LS1 4AB"],
    ["Jon Brook", "Hafenweg 2", "20457 Hamburg"],
  ],
  [
    "an index",
    ["anvil, 3", "barrel, 10, 14", "chisel, 17", "dowel, 4"],
    ["easel, 11", "funnel, 18", "gimlet, 5-7", "hinge, 12"],
  ],
])("%s side by side: one column is read, then the other", (_, left, right) => {
  const page = pageOf([
    ...typed(left.join("\n")),
    ...typed(right.join("\n"), 200),
  ]);
  expect(toText([page]).replace(/\s+/g, " ")).toBe(
    [...left, ...right].join(" "),
  );
});

test("the two axes of a chart are no table", () => {
  expect(
    tablesIn(
      "40%          800\n30%          600\n20%          400\n10%          200",
    ),
  ).toEqual([]);
});

test.each(["-", "—", "--", "---"])(
  "a row with %s in each cell is kept, and a typed rule is not",
  (dash) => {
    const rowOf = (cell) => Array(12).fill(cell);
    const [days, hours, gaps] = ["Mon", "7.5", dash].map((cell) =>
      rowOf(cell.padStart(8)).join(""),
    );
    expect(
      tablesIn([days, "-".repeat(96), hours, gaps, hours].join("\n")),
    ).toEqual([["Mon", "7.5", dash, "7.5"].map(rowOf)]);
  },
);

test("a receipt's fields stand apart from its items, and each price has a row", () => {
  expect(
    tablesIn(`
Bill no         A-20417
Date            03/05/2024
Item            Qty        Amount
--------------------------------------
Oat milk          2       RM7.50 z
Rye bread         1       RM5.90 z
--------------------------------------
Total                    RM13.40 z
Cash                     RM20.00 z`),
  ).toEqual([
    [
      ["Bill no", "A-20417"],
      ["Date", "03/05/2024"],
    ],
    [
      ["Item", "Qty", "Amount"],
      ["Oat milk", "2", "RM7.50 z"],
      ["Rye bread", "1", "RM5.90 z"],
      ["Total", "", "RM13.40 z"],
      ["Cash", "", "RM20.00 z"],
    ],
  ]);
});
