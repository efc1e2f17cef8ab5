import { parse } from "mrz";
import { markForChecking, type Ledger } from "@/ink/ledger";

/** How many lines a passport's or a card's code has, by their length. */
const LINE_COUNTS = new Map([
  [30, 3],
  [36, 2],
  [44, 2],
]);

/**
 * In the machine-readable lines of a passport, each place takes either letters
 * or digits, which settles O and 0. Their check digits tell whether all is right.
 */
export const mendTravelCodes = (ledger: Ledger) => {
  const lines = ledger
    .lines()
    .flat()
    .filter(
      ({ word }) =>
        LINE_COUNTS.has(word.text.length) && /^[A-Z\d<^]+$/.test(word.text),
    )
    .sort((a, b) => a.top - b.top)
    .map(({ word }) => word);
  const texts = lines.map(({ text }) => text.replaceAll("^", "<"));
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
  lines.forEach((word, line) => {
    word.text = letters[line].join("");
    if (details.some((field) => field.line === line && !field.valid))
      markForChecking(word);
  });
};
