import fc from "fast-check";
import { marked } from "marked";
import Papa from "papaparse";

import { toMarkdown } from "../../src/export/markdown";
import { toTabSeparated } from "../../src/export/pastedTable";
import { toCsv } from "../../src/export/spreadsheet";
import { toText } from "../../src/export/text";
import { correctWord, tablesOf, wordsOf } from "../../src/page/contents";
import { pageOf, run, typed } from "../support/pages";

const SETTINGS = { seed: 4, numRuns: 1000 };

const report = pageOf([
  run("Report", 20, 0, 20),
  ...typed(`
Prices rose again in the spring, as was ex-
pected by nearly all of the traders.

• Coal
• Salt

Item      Change
Coal       -2.10
Salt, fine  4.00`),
]);

/** The report with the cell "Item", or its title's word, replaced. */
const retyped = (old: string, text: string) =>
  correctWord(
    report,
    wordsOf(report).findIndex((word) => word.text === old),
    text,
  );

const awkwardText = fc
  .array(
    fc.constantFrom(
      ..."\\`*_[]()<>|~&#!$=+-@\"',.;: a1",
      "1. ",
      "---",
      "<b>",
      "&amp;",
      "![x](y)",
    ),
    { minLength: 1, maxLength: 10 },
  )
  .map((parts) => parts.join("").replace(/ +/g, " ").trim())
  .filter(Boolean);

test("text has paragraphs, or the page's own line breaks", () => {
  const text = (middle) =>
    `Report\n\nPrices rose again in the spring, as was ${middle} by nearly all of the traders.\n\n• Coal\n• Salt\n\nItem\tChange\nCoal\t-2.10\nSalt, fine\t4.00`;
  expect(toText([report])).toBe(text("expected"));
  expect(toText([report], { keepLineBreaks: true })).toBe(text("ex-\npected"));
});

test("Markdown has headings, lists and tables", () => {
  expect(toMarkdown([report])).toBe(`# Report

Prices rose again in the spring, as was expected by nearly all of the traders.

- Coal
- Salt

| Item | Change |
| --- | --- |
| Coal | -2.10 |
| Salt, fine | 4.00 |
`);
});

test("CSV holds the tables, or else the lines", () => {
  const table = 'Item,Change\r\nCoal,-2.10\r\n"Salt, fine",4.00\r\n';
  expect(toCsv([report, report])).toBe(`\ufeff${table}\r\n${table}`);
  expect(toCsv([pageOf(typed("One\nTwo"))])).toBe("\ufeffOne\r\nTwo\r\n");
});

test("a correction reaches every export and leaves the original alone", () => {
  const page = retyped("-2.10", "-2.70");
  const exports = [
    toText([page]),
    toMarkdown([page]),
    toCsv([page]),
    toTabSeparated(tablesOf(page)[0], { reader: "." }),
  ];
  for (const exported of exports) expect(exported).toContain("-2.70");
  expect(toText([report])).toContain("-2.10");
});

const firstCell = (text: string) =>
  Papa.parse(toCsv([retyped("Item", text)]), { delimiter: "," }).data[0][0];

test.each(["-5", "-1,234.50", "+3.5%", "-$12.00", "-1 234,56 €", "-"])(
  "%s stays an amount",
  (text) => {
    expect(firstCell(text)).toBe(text);
  },
);

test.each(["=1+1", "@SUM(A1)", "-2+3", "+cmd|' /C calc'!A0", "-A1"])(
  "%s does not become a formula",
  (text) => {
    expect(firstCell(text)).toBe(`'${text}`);
  },
);

test("any text comes back from its CSV cell", () => {
  fc.assert(
    fc.property(awkwardText, (text) => {
      expect([text, `'${text}`]).toContain(firstCell(text));
      expect(firstCell(text)).not.toMatch(/^[=@]|^[-+].*[a(]/);
    }),
    SETTINGS,
  );
});

const ENTITIES = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

test("any text stays text in Markdown", () => {
  const paragraph = pageOf([run("word", 0, 0)]);
  fc.assert(
    fc.property(
      awkwardText.filter((text) => !/\w@\w/.test(text)),
      (text) => {
        const html = text.replace(/[&<>"']/g, (sign) => ENTITIES[sign]);
        const render = (page) => marked.parse(toMarkdown([page]));
        expect(render(correctWord(paragraph, 0, text))).toBe(
          `<p>${html}</p>\n`,
        );
        expect(render(retyped("Item", text))).toContain(`<th>${html}</th>`);
        expect(render(retyped("Report", text))).toContain(`<h1>${html}</h1>`);
      },
    ),
    SETTINGS,
  );
});
