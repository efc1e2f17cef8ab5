import { toMarkdown } from "../../src/export/markdown";
import { blockText, toText } from "../../src/export/text";
import { layOutPage } from "../../src/layout/layOutPage";
import { wordsOf } from "../../src/page/contents";
import { brokenArticles, magazinePage } from "../support/magazine";
import { rectangle, run, typed } from "../support/pages";

const NO_INK = { rules: [], fills: [], pictures: [], unread: [] };

const layOut = (runs, ink = {}, [width, height] = [600, 800]) =>
  layOutPage(
    { width, height, rotation: 0, runs, ink: { ...NO_INK, ...ink } },
    1,
  );

const rolesOf = ({ blocks }) =>
  blocks.map((block) => [block.role, blockText(block).slice(0, 14)]);

const filler = (count, name) =>
  Array.from(
    { length: count },
    (_, at) => `${name} line ${10 + at} goes on and on`,
  ).join("\n");

test("nearly all articles of seeded magazine pages are read whole", () => {
  const pages = Array.from({ length: 12 }, (_, seed) => magazinePage(seed));
  const broken = pages.flatMap(({ page, articles }) =>
    brokenArticles(articles, wordsOf(layOutPage(page, 1))),
  );
  expect(
    broken.length / pages.flatMap(({ articles }) => articles).length,
  ).toBeLessThan(0.05);
});

test("columns whose gutter is as narrow as a space are parted", () => {
  const [left, right] = ["left", "next"].map((name) =>
    filler(12, name).split("\n"),
  );
  const runs = left.flatMap((line, at) =>
    at % 4
      ? [run(`${line} ${right[at]}`, 20, 13 * at)]
      : [run(line, 20, 13 * at), run(right[at], 25 + 5 * line.length, 13 * at)],
  );
  expect(toText([layOut(runs)])).toBe([...left, ...right].join(" "));
});

test("columns go on under a picture that lies across them, which precedes its caption", () => {
  const page = layOut(
    [
      ...typed(filler(4, "one"), 20, 20),
      ...typed(filler(4, "two"), 20, 220),
      ...typed(filler(4, "six"), 170, 20),
      ...typed(`${filler(4, "ten")}.`, 170, 220),
      run(
        "The harbour at dawn, seen from the wall of the old fort",
        20,
        185,
        8,
      ),
    ],
    { pictures: [rectangle(20, 80, 280, 100)] },
  );
  expect(toText([page]).match(/\w+(?= line 10)|The harbour/g)).toEqual([
    "one",
    "two",
    "six",
    "ten",
    "The harbour",
  ]);
  expect(page.blocks[page.pictures[0].beforeBlock].role).toBe("caption");
});

test("a footnote waits for its sentence in text, and for its paragraph in Markdown", () => {
  const page = layOut([
    ...typed(filler(7, "left"), 20, 20),
    run("1 See the minutes of the", 20, 130, 8),
    run("meeting held in March.", 20, 140, 8),
    ...typed(`until it ends here. Another\n${filler(9, "next")}.`, 180, 20),
  ]);
  expect(toText([page])).toMatch(
    /on until it ends here.\n\n1 See .* March.\n\nAnother next/,
  );
  expect(toMarkdown([page])).toMatch(/ends here. Another next .*\n\n1 See/);
});

test("a spread is two pages, each with its running head", () => {
  const page = layOut(
    [
      ...typed(`12    THE LEASE\n\n\nA ${filler(7, "left")}.`, 100, 20),
      ...typed(
        `           THE MEETING    13\n\n\nA ${filler(7, "next")}.`,
        330,
        20,
      ),
    ],
    {},
    [580, 400],
  );
  expect(rolesOf(page)).toEqual([
    ["runningHead", "12 THE LEASE"],
    [undefined, "A left line 10"],
    ["runningHead", "THE MEETING 13"],
    [undefined, "A next line 10"],
  ]);
});

test("a numbered section at the top of a page is no running head", () => {
  const page = layOut(typed(`2   Methods\n\nA ${filler(7, "some")}.`));
  expect(toMarkdown([page])).toContain("2 Methods");
});

test("a title with a space over the gutter is whole, and comes first", () => {
  const page = layOut([
    run("Floods Close", 20, 20, 22),
    run("Two Roads", 175, 20, 22),
    ...typed(`A ${filler(7, "left")}`, 20, 55),
    ...typed(`${filler(7, "next")}.`, 175, 55),
  ]);
  expect(blockText(page.blocks[0])).toBe("Floods Close Two Roads");
});

test("a speck in a gutter does not hide the columns from each other", () => {
  const page = layOut([
    ...typed(filler(9, "left")),
    run("i", 170, 70),
    ...typed(filler(9, "next"), 195, 20),
  ]);
  expect(toText([page])).toMatch(/^(left line \d+ goes on and on\s+){9}/);
});

test("a narrow justified column is no table", () => {
  const page = layOut(
    typed(
      "The council made its\napplication for that\npurpose,      backed\nby       many   more\nletters from members\nof the parish board.",
    ),
  );
  expect(page.blocks.map(({ type }) => type)).toEqual(["paragraph"]);
});

test("a title over an article's later columns comes before its first", () => {
  const page = layOut([
    ...typed(`A ${filler(12, "left")}`, 20, 20),
    run("Floods Close", 190, 20, 22),
    ...typed(`${filler(7, "next")}.`, 190, 85),
  ]);
  expect(toText([page])).toMatch(/^Floods Close\n\nA left .* on next line 10/);
});

test("a line over a title stays with it, though it stands at a column's foot", () => {
  const page = layOut([
    ...typed(`A ${filler(12, "left")}.`, 20, 20),
    ...typed(`A ${filler(14, "next")}.`, 190, 20),
    run("River news", 20, 195, 16),
    run("Floods Close The Old Bridge", 20, 225, 24),
  ]);
  expect(toText([page])).toMatch(/on\.\s+River news\s+Floods Close/);
});

test("a long rule parts a column of notices from the headline that all but touches them", () => {
  const notices = Array.from({ length: 30 }, (_, at) => `Notice ${10 + at}`);
  const page = layOut(
    [
      ...notices.map((text, at) =>
        run(text, 107 + 10 * (at % 2), 20 + 13 * at),
      ),
      ...typed(`A ${filler(8, "left")}.`, 20, 420),
      run("Floods Close", 160, 24, 22),
      ...typed(`A ${filler(36, "next")}.`, 160, 52),
    ],
    { rules: [{ from: [158, 15], to: [158, 530], thickness: 1 }] },
  );
  expect(toText([page])).toMatch(/Notice 39\s+A left[^]*Floods Close\s+A next/);
});

test("a masthead and its dateline are no table", () => {
  const page = layOut([
    run("Morning", 100, 20, 36),
    run("Courier", 300, 20, 36),
    ...typed("Leeds, Friday                    Price   twopence", 110, 66),
  ]);
  expect(page.blocks.map(({ type }) => type)).not.toContain("table");
});

test("a smudge in a narrow gutter does not join its columns", () => {
  const [left, right] = ["left", "next"].map((name) =>
    filler(14, name).split("\n"),
  );
  const page = layOut(
    left.flatMap((line, at) =>
      at % 5 === 2
        ? run(`${line} | ${right[at]}`, 20, 20 + 13 * at)
        : [run(line, 20, 20 + 13 * at), run(right[at], 168, 20 + 13 * at)],
    ),
  );
  expect(
    toText([page])
      .match(/left|next/g)
      .join(" "),
  ).toMatch(/^(left ){14}next/);
});
