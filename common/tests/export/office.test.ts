import { execFileSync } from "node:child_process";
import fc from "fast-check";
import sharp from "sharp";

import { amountsIn } from "../../src/export/amounts";
import { toDocx } from "../../src/export/docx";
import { toTabSeparated } from "../../src/export/pastedTable";
import { toXlsx } from "../../src/export/xlsx";
import { rectangle, run } from "../support/pages";

const box = rectangle(0, 0, 100, 10);
const linesOf = (text) =>
  text ? [{ box, confidence: 1, words: run(text, 0, 0).words }] : [];
const block = (type, text, extra = {}) => ({
  type,
  box,
  lines: linesOf(text),
  ...extra,
});
const cell = (content) => {
  const [text, spans] = [content].flat();
  return { lines: linesOf(text), ...spans };
};
const table = (rows, headerRows = 1) => ({
  type: "table",
  box,
  headerRows,
  rows: rows.map((row) => row.map(cell)),
});
const page = (blocks, extra = {}) => ({
  number: 1,
  width: 600,
  height: 800,
  rotation: 0,
  blocks,
  ...extra,
});

/** Opens the file with one of Debian's Python readers, as `file`. */
const python = (module, open, expression, input) =>
  JSON.parse(
    execFileSync(
      "/usr/bin/python3",
      [
        "-Wignore",
        "-c",
        `import io, json, sys, ${module}\nfile = ${module}.${open}(io.BytesIO(sys.stdin.buffer.read()))\nprint(json.dumps(${expression}))`,
      ],
      { input, encoding: "utf8" },
    ),
  );

const readWorkbook = async (files) =>
  python(
    "openpyxl",
    "load_workbook",
    `{s.title: {"rows": list(s.values), "merged": sorted(map(str, s.merged_cells.ranges)),
      "formulas": sum(c.data_type == "f" for row in s.rows for c in row),
      "formats": [c.number_format for c in list(s.rows)[-1]]} for s in file}`,
    await toXlsx(files),
  );

const sales = table(
  [
    [["Item", { rowSpan: 2 }], ["Sales", { colSpan: 2 }], ""],
    ["", "2024", "Change"],
    ["Jun-11", "1.234,50 €", "4,3 %"],
    ["007", "1.200", "-"],
    ["=A1", "(12,00 €)", "1,1%-"],
  ],
  2,
);

describe("amounts", () => {
  const digitsOf = (...column) =>
    amountsIn(column).map((amount) => amount?.digits);

  test("any locale's amounts are read back", () => {
    const locales = [
      "en-US",
      "de-DE",
      "fr-FR",
      "de-CH",
      "en-IN",
      "sv-SE",
      "nl-NL",
      "pt-BR",
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...locales),
        fc.constantFrom("standard", "accounting"),
        fc.constantFrom("EUR", "USD", "CHF"),
        fc.integer(),
        (locale, currencySign, currency, cents) => {
          const style = {
            style: "currency",
            currency,
            currencySign,
            currencyDisplay: "narrowSymbol",
          };
          const printed = (cents / 100).toLocaleString(locale, style);
          expect([printed, digitsOf(printed)[0]]).toEqual([
            printed,
            (cents / 100).toFixed(2),
          ]);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test("a column settles what one value leaves open", () => {
    expect(digitsOf("1,234", "5,6")).toEqual(["1.234", "5.6"]);
    expect(digitsOf("1,234", "5.6")).toEqual(["1234", "5.6"]);
    expect(digitsOf("1.234", "567")).toEqual(["1234", "567"]);
    expect(digitsOf("099", "100")).toEqual([undefined, undefined]);
  });

  test.each([
    "1.2.3",
    "12.05.2024",
    "2024-05",
    "10:30",
    "4111111111111111",
    "+44 207 946 000",
    "555 0100",
    "1)",
    "-5-",
    "1E5",
  ])("%s is no amount", (text) =>
    expect(amountsIn([text], ".")).toEqual([undefined]),
  );
});

test("a copied table pastes amounts as numbers and the rest as text", () => {
  expect(toTabSeparated(sales, { reader: "." }).split("\n")).toEqual([
    "Item\tSales\t",
    '\t="2024"\tChange',
    '="Jun-11"\t1234.50\t4.3%',
    '="007"\t1200\t-',
    '="=A1"\t-12.00\t-1.1%',
  ]);
  const mixed = table(
    [
      ["$1.50", "2.5"],
      ["£2.00", '="a"'],
    ],
    0,
  );
  expect(toTabSeparated(mixed, { reader: "," })).toBe(
    '="$1.50"\t2,5\n="£2.00"\t="=""a"""',
  );
});

test("Excel has a sheet for each table, with merged cells and numbers", async () => {
  const blocks = [sales, block("paragraph", "And"), table([["A"], ["RM5.00"]])];
  expect(await readWorkbook([{ pages: [page(blocks)] }])).toEqual({
    "Table 1": {
      rows: [
        ["Item", "Sales", null],
        [null, "2024", "Change"],
        ["Jun-11", 1234.5, 0.043],
        ["007", 1200, "-"],
        ["=A1", -12, -0.011],
      ],
      merged: ["A1:A2", "B1:C1"],
      formulas: 0,
      formats: ["@", '0.00" €";(0.00" €")', "0.0%"],
    },
    "Table 2": {
      rows: [["A"], [5]],
      merged: [],
      formulas: 0,
      formats: ['"RM"0.00'],
    },
  });
});

test("Excel gives each of several files a sheet with all its text", async () => {
  const pages = [
    page([block("paragraph", "Shop"), table([["Tea", "2.50"]], 0)]),
  ];
  const long = "Receipt [May] from the corner shop.jpg";
  const sheets = await readWorkbook(
    [long, long.toUpperCase()].map((name) => ({ name, pages })),
  );
  expect(Object.keys(sheets)).toEqual([
    "Receipt _May_ from the corner s",
    "RECEIPT _MAY_ FROM THE CORN (2)",
  ]);
  expect(Object.values(sheets)[1].rows).toEqual([
    ["Shop", null],
    ["Tea", 2.5],
  ]);
});

test("Word has styles, lists, merged cells and pictures in their places", async () => {
  const jpeg = await sharp({
    create: { width: 8, height: 4, channels: 3, background: "red" },
  })
    .jpeg()
    .toBuffer();
  const cutPictures = jest.fn(async () => [jpeg]);
  const report = page(
    [
      block("paragraph", "Page 1", { role: "runningHead" }),
      block("heading", "Report", { level: 2 }),
      block("paragraph", "a < b\u0001"),
      block("listItem", "3. Coal"),
      block("listItem", "4. Salt"),
      block("listItem", "• Tin"),
      sales,
    ],
    { pictures: [{ box: rectangle(150, 200, 300, 100), beforeBlock: 2 }] },
  );
  const [paragraphs, rows, lists] = python(
    "docx",
    "Document",
    `[[[p.style and p.style.name, p.text.strip(), "pic:pic" in p._p.xml] for p in file.paragraphs],
      [[c.text for c in row.cells] for row in file.tables[0].rows],
      file.element.xpath("//w:numId/@w:val")]`,
    await toDocx([
      { name: "a.pdf", pages: [report], cutPictures },
      {
        name: "b.png",
        pages: [page([block("paragraph", "End")])],
        cutPictures,
      },
    ]),
  );
  expect(
    paragraphs
      .filter(([, text, isPicture]) => text || isPicture)
      .map(([style, text]) => `${style?.replace("Normal", "") ?? ""}:${text}`),
  ).toEqual([
    "Title:a.pdf",
    "Heading 1:Report",
    ":",
    ":a < b",
    "List Paragraph:Coal",
    "List Paragraph:Salt",
    "List Paragraph:Tin",
    "Title:b.png",
    ":End",
  ]);
  expect(rows.slice(0, 2)).toEqual([
    ["Item", "Sales", "Sales"],
    ["Item", "2024", "Change"],
  ]);
  expect(lists.map((id) => id === lists[0])).toEqual([true, true, false]);
  expect(cutPictures.mock.calls).toEqual([
    [report, [{ left: 0.25, top: 0.25, width: 0.5, height: 0.125 }]],
  ]);
});
