import assert from "node:assert/strict";
import { test } from "node:test";
import type { Quad } from "@right-click/common/page/words";
import { createCompoundTest } from "@/documents/compounds";

const box: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const testFor = (text: string) =>
  createCompoundTest([
    {
      words: text
        .split(" ")
        .map((word) => ({ text: word, box, confidence: 1 })),
    },
  ]);

test("English compounds keep their hyphens, and broken words do not", () => {
  const isCompound = testFor("the people would have known that");
  const kept = [
    "long-term",
    "family-owned",
    "care-ful",
    "some-thing",
    "rail-way",
    "exam-ple",
    "kind-ness",
  ].filter((word) => {
    const [head, tail] = word.split("-");
    return isCompound(head, tail);
  });
  assert.deepEqual(kept, ["long-term", "family-owned"]);
});

test("German writes its compounds as one word", () => {
  assert.equal(
    testFor("das ist nicht ein Haus und wir sind")("wasser", "haus"),
    false,
  );
});
