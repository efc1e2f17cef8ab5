import { layOutPage } from "../../src/layout/layOutPage";
import { toText } from "../../src/export/text";
import { moved, pageOf, run, turned, typed } from "../support/pages";

const read = (runs) => toText([pageOf(runs)]).split("\n\n");

const ARTICLE = typed(`
A heading that runs over both of the columns below

The river rises in the hills    Barges once carried coal and
and runs north through woods    timber down to the sea, but
before it reaches the plain,    the railway took that trade
where it slows and widens to    away within twenty years.
a brown and lazy stream that       Today only anglers and a
floods the meadows in spring    few canoes disturb the water
and feeds the town all year.    below the last of the locks.

Item              Weight       Price       Change
Coal               1,200       14.50         -2.1
Timber               800                      0.4
Salt                  75        3.25          1.0
`);
const ARTICLE_TEXT = [
  "A heading that runs over both of the columns below",
  "The river rises in the hills and runs north through woods before it reaches the plain, where it slows and widens to a brown and lazy stream that floods the meadows in spring and feeds the town all year.",
  "Barges once carried coal and timber down to the sea, but the railway took that trade away within twenty years.",
  "Today only anglers and a few canoes disturb the water below the last of the locks.",
  "Item\tWeight\tPrice\tChange\nCoal\t1,200\t14.50\t-2.1\nTimber\t800\t\t0.4\nSalt\t75\t3.25\t1.0",
];

test.each([0, 3, -20, 45, 90, 180, 270])(
  "columns come in order between a heading and a table, turned by %d°",
  (angle) => {
    expect(read(turned([...ARTICLE].reverse(), angle))).toEqual(ARTICLE_TEXT);
  },
);

test.each([
  ["curl", ([x, y]) => [x, y + 22 * Math.sin(x / 110)]],
  [
    "perspective",
    ([x, y]) => [x, y].map((value) => value / (1 + x / 1500 - y / 1200)),
  ],
])("a photograph's %s is taken out", (_, warp) => {
  expect(read(moved(ARTICLE, warp))).toEqual(ARTICLE_TEXT);
});

test("a run that bridges the gutter is cut", () => {
  const runs = typed(`
The river rises in the hills  Barges once carried coal and
and runs north through woods  timber down to the sea, but
before it reaches the plain,  the railway took that trade
where it slows and widens to  away within twenty years or
a brown stream in the south.  so, and none has come since.`);
  const bridged = runs.splice(4, 2).flatMap(({ words }) => words);
  expect(
    read([...runs, { words: bridged }]).map((text) => text.slice(-12)),
  ).toEqual(["n the south.", " come since."]);
});

test("runs that were split within a line are joined", () => {
  const split = ARTICLE.flatMap(({ words }, index) =>
    index % 3
      ? { words }
      : [{ words: words.slice(0, 2) }, { words: words.slice(2) }],
  );
  expect(read(split)).toEqual(ARTICLE_TEXT);
});

test("a sentence goes on in the next column, past neither head nor foot", () => {
  const page = typed(`
12                                        River notes


The river rises in the hills    dens to a brown stream that
and runs north through woods    floods the meadows in spring
and fields until it then wi-    and feeds the town all year.


Printed in Leeds`);
  expect(read(page)).toEqual([
    "12 River notes",
    "The river rises in the hills and runs north through woods and fields until it then widens to a brown stream that floods the meadows in spring and feeds the town all year.",
    "Printed in Leeds",
  ]);
});

test("a sentence is finished before the caption that it passes", () => {
  const page = typed(`
The river rises in the hills    Photo: Town Archive
and runs north through woods
and fields until it comes to    the plain, where it widens
a gap between two ridges and    to a brown stream and feeds
falls through a steep gorge to  the town all through summer.`);
  expect(read(page)).toEqual([
    expect.stringContaining("gorge to the plain"),
    "Photo: Town Archive",
  ]);
});

test("speech balloons side by side are read one at a time", () => {
  const page = typed(`
   WHAT HAS             WE MET
HAPPENED TO ALL     A LARGE BAND OF
   THE MEN?            REBELS!!`);
  expect(read(page)).toEqual([
    "WHAT HAS HAPPENED TO ALL THE MEN?",
    "WE MET A LARGE BAND OF REBELS!!",
  ]);
});

const TESTIMONY = [
  "The witness said that she had left",
  "the office at six and had walked to",
  "the station, where she met a friend",
  "who had been waiting for her there",
  "since the early afternoon.",
];

test.each([1, 2])(
  "line numbers follow the text of %d columns, each margin as one block",
  (count) => {
    const lines = TESTIMONY.map((line, at) =>
      `${at + 1}    ${line}`.padEnd(44).repeat(count),
    );
    expect(read(typed(lines.join("\n")))).toEqual([
      ...Array(count).fill(TESTIMONY.join(" ")),
      ...Array(count).fill("1 2 3 4 5"),
    ]);
  },
);

test("vertical Japanese reads from right to left", () => {
  const columns = [
    "吾輩は猫である名前はまだ無",
    "いどこで生れたかとんと見当",
    "がつかぬ。",
  ].map((text, index) => ({
    words: [...text].flatMap(
      (sign, at) =>
        run(sign, 5 * at, 14 * index, 10, { isJoinedToPrevious: at > 0 }).words,
    ),
    isVertical: true,
  }));
  const downwards = moved(columns, ([x, y]) => [300 - y, 100 + 2 * x]);
  expect(read([...downwards, run("Chapter one", 250, 50)])).toEqual([
    "Chapter one",
    "吾輩は猫である名前はまだ無いどこで生れたかとんと見当がつかぬ。",
  ]);
});

test("tiers of vertical Japanese that were read across are read in turn", () => {
  const text =
    "吾輩は猫である名前はまだ無いどこで生れたかとんと見当がつかぬ何でも薄暗いじめじめした所で泣いていた事だけは記憶している吾輩はここで始めて人間というものを見たしかもあとで聞くとそれは書生という人間中で一番獰悪な種族であったそうだこの書生という";
  const lines = [0, 1, 2, 3, 4, 5].map((line) => ({
    isVertical: true,
    words: [0, 1].flatMap((tier) =>
      [...text.substr(60 * tier + 10 * line, 10)].flatMap(
        (sign, at) =>
          run(sign, 52 * tier + 5 * at, 14 * line, 10, {
            isJoinedToPrevious: tier + at > 0,
          }).words,
      ),
    ),
  }));
  const downwards = moved(lines, ([x, y]) => [300 - y, 100 + 2 * x]);
  expect(read(downwards).join("")).toBe(text);
});

test("Arabic columns read from right to left", () => {
  const line = (first) => `${first} ذهب الولد إلى المدرسة`;
  const firsts = [
    ["واحد", "ثلاث", "خمسة"],
    ["سبعة", "تسعة", "عشرة"],
  ];
  const runs = firsts.flatMap((column, across) =>
    column.map((first, down) => run(line(first), 150 * across, 13 * down)),
  );
  const mirrored = moved(runs, ([x, y]) => [500 - x, y]).map(({ words }) => ({
    words: words.map(({ box: [a, b, c, d], ...word }) => ({
      ...word,
      box: [b, a, d, c],
    })),
  }));
  expect(read(mirrored).join(" ")).toBe(firsts.flat().map(line).join(" "));
});

test("a page without words has no blocks", () => {
  const page = { width: 10, height: 20, rotation: 90 } as const;
  expect(layOutPage({ ...page, runs: [{ words: [] }] }, 3)).toEqual({
    ...page,
    number: 3,
    blocks: [],
  });
});

test("a question stays with its boxes to tick", () => {
  const form = typed(`
Do you smoke?     ☐ Yes     ☒ No
Do you drive?     ☒ Yes     ☐ No
Any pets?         ☐ Yes     ☒ No`);
  expect(read(form)).toEqual([
    "Do you smoke?\t☐ Yes\t☒ No\nDo you drive?\t☒ Yes\t☐ No\nAny pets?\t☐ Yes\t☒ No",
  ]);
});
