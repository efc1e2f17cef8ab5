import assert from "node:assert/strict";
import { test } from "node:test";
import { learnNumberHabits, mendMalformed } from "@/ocr/numberHabits";

const oddOn = (page: string, texts: string) => {
  const costOf = learnNumberHabits(page.split(" "));
  return texts.split(" ").filter((text) => costOf(text) > 0);
};

test("a number is odd if it breaks with its page", () => {
  const texts = "4.50 4,50 2.273 2,273 1.200,00 1,200.00 07.01.2026";
  assert.deepEqual(oddOn("0.95 12.40 3.10", texts), [
    "4,50",
    "2.273",
    "1.200,00",
  ]);
  assert.deepEqual(oddOn("0,95 12,40 3,10", texts), [
    "4.50",
    "2,273",
    "1,200.00",
  ]);
  assert.deepEqual(oddOn("0.95 12,40 3.10", texts), []);
  assert.deepEqual(oddOn("0.955 12.40 3.10", "2.273"), []);
});

test("only one sign for both thousands and cents is mended", () => {
  assert.deepEqual(
    ["$7.281.31", "1,204,118,50", "07.01.26", "192.168.1.20", "1.200.000"].map(
      mendMalformed,
    ),
    ["$7,281.31", "1.204.118,50", "07.01.26", "192.168.1.20", "1.200.000"],
  );
});
