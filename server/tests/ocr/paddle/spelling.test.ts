import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { beliefIn, choose } from "@/ocr/paddle/spell/choose";
import { createOddness } from "@/ocr/paddle/spell/oddness";
import { joinNear } from "@/ocr/paddle/spell/secondLook";
import { spellingsOf } from "@/ocr/paddle/spell/spellings";

/** A step is one sure glyph ("_" is the blank), or glyphs with their chances. */
const latticeOf = (...steps) =>
  steps
    .flatMap((step) =>
      typeof step === "string"
        ? [...step].map((text) => ({ [text]: 1 }))
        : step,
    )
    .map((chances, at) => ({
      at,
      options: Object.entries(chances).map(([text, chance]) => ({
        text: text.replace("_", ""),
        chance,
      })),
    }));

const english = createOddness(["the", "house", "with", "garden"]);
const opinion = (weight, ...steps) => ({
  weight,
  spellings: spellingsOf(latticeOf(...steps)),
});
const spell = (oddness, ...steps) =>
  choose([opinion(1, ...steps)], oddness).text;

test("a blank parts a doubled letter, and a held letter counts once", () => {
  assert.equal(spellingsOf(latticeOf(" hhal_ll  a "))[0].text, "hall a");
});

test("each spelling's chance is the sum over all its paths", () => {
  const chance = fc.double({ min: 0.05, max: 0.95, noNaN: true });
  fc.assert(
    fc.property(fc.array(chance, { minLength: 1, maxLength: 7 }), (chances) => {
      const expected = new Map();
      for (let path = 0; path < 2 ** chances.length; path++) {
        const isInked = chances.map((_, i) => (path >> i) & 1);
        const text = isInked.join("").replace(/1+/g, "a").replaceAll("0", "");
        const product = chances.reduce(
          (all, p, i) => all * (isInked[i] ? p : 1 - p),
          1,
        );
        expected.set(text, (expected.get(text) ?? 0) + product);
      }
      const spellings = spellingsOf(
        latticeOf(...chances.map((p) => ({ a: p, _: 1 - p }))),
      );
      assert.equal(spellings.length, expected.size);
      for (const { text, chance } of spellings)
        assert.ok(Math.abs(chance - expected.get(text)) < 1e-9);
    }),
    { seed: 1 },
  );
});

test("a common word wins where the reader wavers, not where it is sure", () => {
  assert.equal(spell(english, "whi", { e: 0.8, c: 0.2 }, "h"), "which");
  assert.equal(spell(english, "whi", { e: 0.997, c: 0.003 }, "h"), "whieh");
});

test("the page's language decides between near spellings", () => {
  const wavering = ["a", { n: 0.6, ñ: 0.4 }, "os"];
  assert.equal(
    spell(createOddness(["los", "que", "para", "casa"]), ...wavering),
    "años",
  );
  assert.equal(spell(english, ...wavering), "anos");
});

test("a name that the page spells surely elsewhere is preferred", () => {
  const wavering = ["Kruschi", { u: 0.7, n: 0.3 }];
  assert.equal(spell(english, ...wavering), "Kruschiu");
  assert.equal(
    spell(createOddness(["Kruschin", "Kruschin"]), ...wavering),
    "Kruschin",
  );
});

test("a digit stays among digits", () => {
  assert.equal(spell(english, "15", { O: 0.6, 0: 0.4 }, "7"), "1507");
});

test("readers that disagree make a word less sure than readers that agree", () => {
  const agreed = choose([opinion(0.4, "17"), opinion(0.6, "17")], english);
  const disputed = choose([opinion(0.4, "17"), opinion(0.6, "47")], english);
  assert.deepEqual(
    [agreed.text, agreed.belief, disputed.text],
    ["17", 1, "47"],
  );
  assert.ok(disputed.belief < 0.9);
});

test("only near stretches are read again as one", () => {
  const stretches = [
    { from: 0, to: 2 },
    { from: 3, to: 5 },
    { from: 12, to: Infinity },
  ];
  assert.deepEqual(joinNear(stretches), [{ from: 0, to: 5 }, stretches[2]]);
});

test("doubt about one word does not weaken its neighbour", () => {
  const choice = choose(
    [opinion(1, "total ", { 1: 0.5, 7: 0.5 }, "4")],
    english,
  );
  assert.deepEqual(
    [beliefIn("total", choice), beliefIn("14", choice)],
    [1, 0.5],
  );
});
