import { parse } from "mrz";
import { markForChecking, type Entry, type Ledger } from "@/ink/ledger";
import { glyphsOf, isChevron } from "@/ink/shapes";

/** How many lines a passport's or a card's code has, by their length. */
const LINE_COUNTS = new Map([
  [30, 3],
  [36, 2],
  [44, 2],
]);

/** Readers take the padding for letters and lose count of it, but its shape is plain. */
const withTruePadding = ({ word, marks }: Entry, { mask }: Ledger) => {
  const isPadding = glyphsOf(marks).map((glyph) => isChevron(glyph, mask));
  const text = word.text.replace(/[^A-Z\d]/g, "<");
  if (!LINE_COUNTS.has(isPadding.length)) return text;
  if (text.length === isPadding.length)
    return isPadding.map((is, at) => (is ? "<" : text[at])).join("");
  const letters = [...text.replaceAll("<", "")];
  return letters.length === isPadding.filter((is) => !is).length
    ? isPadding.map((is) => (is ? "<" : letters.shift())).join("")
    : text;
};

/**
 * In the machine-readable lines of a passport, each place takes either letters
 * or digits, which settles O and 0. Their check digits tell whether all is right.
 */
export const mendTravelCodes = (ledger: Ledger) => {
  const lines = ledger
    .lines()
    .flat()
    .filter(({ word }) => /^[\p{Lu}\d<^∧«]{26,}$/u.test(word.text))
    .sort((a, b) => a.top - b.top);
  const texts = lines.map((entry) => withTruePadding(entry, ledger));
  const length = texts[0]?.length;
  if (
    !texts.join().includes("<<") ||
    lines.length !== LINE_COUNTS.get(length) ||
    texts.some((text) => text.length !== length)
  )
    return;
  const { details } = parse(texts, { autocorrect: true });
  const letters = texts.map((text) => [...text]);
  for (const { line, column, corrected } of details.flatMap(
    ({ autocorrect }) => autocorrect,
  ))
    letters[line][column] = corrected;
  lines.forEach(({ word }, line) => {
    word.text = letters[line].join("");
    if (details.some((field) => field.line === line && !field.valid))
      markForChecking(word);
  });
};
