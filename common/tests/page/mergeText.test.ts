import { mergeText } from "../../src/page/mergeText";
import { wordsIn } from "../../src/page/runs";
import { run } from "../support/pages";

const FILLER = "and so on as the lease sets out in all of its many long parts";
const own = (text, traits = {}) => [
  run(text, 10, 10, 10, { isFromTextLayer: true, ...traits }),
];
const read = (text, confidence = 0.99) => [
  run(text, 10, 10, 10, { confidence }),
];
const merge = (doubted, seen) =>
  wordsIn(mergeText({ trusted: [], doubted }, seen)).sort(
    (a, b) => a.box[0][0] - b.box[0][0],
  );

test.each([
  ["eXect", "efect", 0.99, "efect"],
  ["~4.30", "-4.30", 0.99, "-4.30"],
  ["Smyth", "Smith", 0.6, "Smyth"],
  ["Brašić", "Brasic", 0.99, "Brašić"],
])(
  "a sound layer's %s, read as %s at %d, gives %s",
  (held, seen, confidence, wanted) => {
    const [line] = read(`${seen} ${FILLER}`);
    line.words[0].confidence = confidence;
    const words = merge(own(`${held} ${FILLER}`, { isInvisible: true }), [
      line,
    ]);
    expect(words.map(({ text }) => text).join(" ")).toBe(`${wanted} ${FILLER}`);
  },
);

test("of garbled drawn text, the right words stay and the rest are replaced", () => {
  const words = merge(own("Sgd a qdms"), read("The a rent"));
  expect(
    words.map((word) => [
      word.text,
      word.isFromTextLayer,
      word.replacesDrawnText,
    ]),
  ).toEqual([
    ["The", undefined, true],
    ["a", true, undefined],
    ["rent", undefined, true],
  ]);
});

test("an unsound layer leaves no fragments in the lines that OCR read", () => {
  const merged = mergeText(
    { trusted: [], doubted: own("Sgd a qdms ra- te") },
    read("The a rent rating").map(({ words }) => ({
      words: words.with(3, { ...words[3], text: "rate" }),
    })),
  );
  expect(merged.map(({ words }) => words.map(({ text }) => text))).toEqual([
    ["The", "a", "rent", "rate"],
  ]);
});
