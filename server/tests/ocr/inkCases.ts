import assert from "node:assert/strict";
import { test } from "node:test";
import {
  circle,
  frame,
  lines,
  path,
  scanOf,
  text,
  turnedText,
} from "../support/printedPages";

const table = (rows: string[][], anchor = "start") =>
  rows.flatMap((row, y) =>
    row.map((cell, x) =>
      text(
        cell,
        2 + 8 * x + (x && anchor === "end" ? 4 : 0),
        3 + 1.8 * y,
        x ? `text-anchor="${anchor}"` : "",
      ),
    ),
  );

const SIGNS = [
  ["Sample", "Morning", "Noon", "Evening"],
  ["River", "+", "-", "12"],
  ["Pond", "-", "7", "+"],
  ["Well", "30", "++", "-"],
];
const BALANCES = [
  ["Month", "Change", "Balance"],
  ["March", "-4.7%", "$7,281.31"],
  ["April", "4.2%", "$4,460.05"],
  ["May", "-14.0%", "$12,904.77"],
  ["June", "+0.4%", "$3,118.40"],
];
const CONTENTS = [
  ["Foreword", "3"],
  ["Early voyages", "11"],
  ["The harbour wall", "48"],
  ["Maps", "107"],
];
const CHOICES = ["Window seat", "Aisle seat", "Quiet coach", "Bicycle space"];
const TURNED = [
  ["Depot", "Vans", "Drivers"],
  ["Leeds", "61", "108"],
  ["York", "19", "47"],
];
const NUMERALS = [
  "Henry VIII and Edward III are in Part II.",
  "Stage I comes before Stage III, see (ii) and (iii).",
];
const PRICES = [
  "The fare is ₹250 and tea costs ₹15.50 more.",
  "Pay ₺120 for the ferry and add ¼ cup of milk.",
];
const RUPEES = [
  "Lentils and flour ₹318.50",
  "Packing for 27 boxes ₹60",
  "Paid in 730 coins",
];
const RECIPE = [
  "Add ¾ cup of milk and 1¼ spoons of salt.",
  "Cut a ¼ inch strip from each of the 114 rolls.",
];
const SUBJECTS = ["Geography", "Chemistry", "Literature", "Economics"];
const GRADES = [
  ["Ann", "43", "81", "35", "20"],
  ["Ben", "93", "47", "31", "98"],
  ["Eva", "29", "39", "53", "33"],
  ["Max", "58", "22", "27", "26"],
];
const TERMS = [
  "Visitors must sign the book at the gate and wear a badge.",
  "The invoice of 412.50 falls due at the end of next month.",
  "Our driver will collect the empty crates on Friday morning.",
  "Any damage should be reported to the office without delay.",
];
const CODE = [
  "function total(rows) {",
  "  if (rows) {",
  "    return rows.length;",
  "  }",
  "}",
];
const PASSPORT = [
  "P<NLDDE<BOER<<OLGA<NOOR<<<<<<<<<<<<<<<<<<<<<",
  "L898902C36NLD7408122F1204159ZE184226B<<<<<10",
];

const choices = (draw: (y: number, isChosen: boolean) => string[]) => ({
  parts: [
    text("Please choose", 2, 3),
    ...CHOICES.flatMap((label, i) => [
      ...draw(5.5 + 2 * i, i % 3 === 0),
      text(label, 3.6, 5.5 + 2 * i),
    ]),
  ],
  expected: [
    "Please choose",
    ...CHOICES.map((label, i) => `${i % 3 === 0 ? "☒" : "☐"} ${label}`),
  ],
});

const comb = (value: string, y: number, gap: number) =>
  [...value.padEnd(10)].flatMap((letter, i) => [
    frame(9 + (1.5 + gap) * i, y - 1.25, 1.5, 1.8),
    text(letter, 9.75 + (1.5 + gap) * i, y, 'text-anchor="middle"'),
  ]);

/** Print that detectors and readers pass over, and the lines that it must give. */
const INK_CASES = {
  "lone signs in cells": {
    parts: table(SIGNS),
    expected: SIGNS.map((row) => row.join(" ")),
  },
  "the signs and separators of amounts": {
    parts: table(BALANCES, "end"),
    expected: BALANCES.map((row) => row.join(" ")),
  },
  "entries with dot leaders": {
    parts: CONTENTS.flatMap(([title, page], i) => [
      text(title, 2, 3 + 1.8 * i),
      path(
        `M${2.6 + 0.55 * title.length} ${2.95 + 1.8 * i}H${28.6 - 0.62 * page.length}`,
        'stroke="black" stroke-linecap="round" stroke-dasharray="0 0.3" style="stroke-width:0.12"',
      ),
      text(page, 29, 3 + 1.8 * i, 'text-anchor="end"'),
    ]),
    expected: CONTENTS.map((row) => row.join(" ")),
  },
  "one letter a box": {
    parts: [
      text("Family name", 2, 3),
      ...comb("OLIVO", 3, 0),
      text("Sort code", 2, 6),
      ...comb("201107", 6, 0.25),
    ],
    expected: ["Family name OLIVO", "Sort code 201107"],
  },
  "check boxes": choices((y, isChosen) => [
    frame(2, y - 0.85, 0.95),
    isChosen ? path(`M2.2 ${y - 0.45}l0.25 0.35l0.65 -1`) : "",
  ]),
  "radio buttons": choices((y, isChosen) => [
    circle(2.5, y - 0.35, 0.48),
    isChosen ? circle(2.5, y - 0.35, 0.25, "black") : "",
  ]),
  "a table turned under upright text": {
    parts: [
      ...lines([
        "The fleet was counted at the end of the year.",
        "Each depot sent in its own figures by post.",
        "They are given in the table that follows here.",
      ]),
      ...TURNED.flatMap((row, x) =>
        row.flatMap((cell, y) => [
          frame(4 + 2 * x, 18 - 5 * y, 2, 5),
          turnedText(cell, 5.35 + 2 * x, 22.5 - 5 * y),
        ]),
      ),
    ],
    height: 25,
    expected: TURNED.map((row) => row.join(" ")),
  },
  "short cells under turned headings": {
    parts: [
      ...SUBJECTS.map((subject, x) => turnedText(subject, 9.6 + 2.6 * x, 6.6)),
      ...GRADES.flatMap((row, y) =>
        row.map((cell, x) => text(cell, x ? 6 + 2.6 * x : 2.4, 8.4 + 2 * y)),
      ),
    ],
    expected: [...SUBJECTS, ...GRADES.map((row) => row.join(" "))],
  },
  "print under a coloured stamp": {
    parts: [
      ...lines(TERMS),
      '<g transform="rotate(-11 160 55)" opacity="0.75" fill="#d02020" font-weight="bold" font-size="16">',
      frame(10, 3.4, 12, 4.4, 'fill="none" stroke="#d02020"'),
      text("PAID IN FULL", 10.8, 5.3),
      text("02 JUN 2025", 11, 7.2),
      "</g>",
    ],
    em: 32,
    expected: TERMS,
  },
  fractions: { parts: lines(RECIPE), em: 34, expected: RECIPE },
  "closing braces": {
    parts: lines(CODE),
    font: "DejaVu Sans Mono",
    expected: ["return rows.length; } }"],
  },
  "Roman numerals": { parts: lines(NUMERALS), expected: NUMERALS },
  "raised digits": {
    parts: lines([
      "The tank holds 10^4 litres and was built in 1931^2",
      "by the same firm that laid all of the pipes.",
    ]),
    expected: ["10⁴ litres", "1931²"],
  },
  rupees: {
    parts: lines(RUPEES),
    font: "DejaVu Sans",
    em: 32,
    expected: RUPEES,
  },
  "rare signs": { parts: lines(PRICES), font: "DejaVu Sans", expected: PRICES },
  "a passport's lines": {
    parts: lines(PASSPORT),
    font: "DejaVu Sans Mono",
    width: 36,
    expected: PASSPORT,
  },
};

export const testInkCases = (textOf, kinds = Object.keys(INK_CASES)) => {
  for (const kind of kinds)
    test(`reads ${kind}`, async () => {
      const { parts, expected, ...printing } = INK_CASES[kind];
      const read = await textOf(await scanOf(parts, printing));
      for (const line of expected) assert.ok(read.includes(line), read);
    });
};
