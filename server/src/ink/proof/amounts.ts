import { around } from "@/ink/boxes";
import { type Doubt, doubtAbout } from "@/ink/doubts/doubt";
import { markForChecking, type Entry, type Ledger } from "@/ink/ledger";
import { heightOf, middleOf } from "@/ink/marks";
import { mendMalformed } from "@/ocr/numberHabits";

/** In units: how far up and down a column is followed, and how far apart an amount's pieces lie. */
const COLUMN_REACH = 8;
const WIDEST_SPLIT = 0.8;
const FEWEST_PEERS = 3;

const AMOUNT = /^[-–+(]?(?:\p{Sc}|[A-Z]{1,3})?[-–]?\d[\d.,]*[-%)]?$/u;

/** How an amount ends: ".00" for cents after a point, and "" for none. */
const endingOf = (text: string) =>
  /[.,]\d+(?=\D*$)/.exec(text)?.[0].replace(/\d/g, "0") ?? "";

/** The ending that all the amounts above and below this one share. */
const endingOfColumn = (entry: Entry, { within, unit }: Ledger) => {
  const peers = within({
    ...entry,
    top: entry.top - COLUMN_REACH * unit,
    bottom: entry.bottom + COLUMN_REACH * unit,
  })
    .filter(
      (other) =>
        Math.abs(middleOf(other) - middleOf(entry)) > heightOf(entry) / 2 &&
        Math.abs(other.right - entry.right) < unit &&
        AMOUNT.test(other.word.text),
    )
    .map(({ word }) => endingOf(word.text));
  return peers.length >= FEWEST_PEERS &&
    peers.every((ending) => ending === peers[0])
    ? peers[0]
    : undefined;
};

/** Wide or worn type parts an amount from its cents, and a speck makes a colon of its point. */
const joinCents = (entry: Entry, ledger: Ledger) => {
  const y = middleOf(entry);
  const pieces = [entry];
  for (let last = entry; pieces.length < 3;) {
    const next = ledger
      .within({
        left: last.right,
        right: last.right + WIDEST_SPLIT * ledger.unit,
        top: y,
        bottom: y,
      })
      .find((other) => other.left > last.left);
    if (!next) return;
    pieces.push((last = next));
    const [, whole, sign, cents] =
      /^(\S*\d) ?([.,:]) ?(\d\d)$/.exec(
        pieces.map(({ word }) => word.text).join(" "),
      ) ?? [];
    if (!whole) continue;
    const box = around(pieces);
    const ending = endingOfColumn({ ...entry, ...box }, ledger);
    const isPlain =
      next.word.text === `.${cents}` ||
      (sign === "." && /^\p{Sc}/u.test(whole) && pieces.length > 2);
    if (ending?.length !== 3 && !isPlain) return;
    const text = `${whole}${ending?.[0] ?? sign}${cents}`;
    const confidence = Math.min(...pieces.map(({ word }) => word.confidence));
    Object.assign(entry.word, {
      text,
      confidence,
      box: ledger.quadOnPage(box),
    });
    if (!text.includes(sign)) markForChecking(entry.word);
    for (const piece of pieces.slice(1)) {
      entry.marks.push(...piece.marks.splice(0));
      ledger.strike(piece);
    }
    return;
  }
};

/** Marks the amounts whose shape is at odds with their column, and gives them back to be read again. */
export const checkAmounts = (ledger: Ledger): Doubt[] =>
  ledger
    .lines()
    .flat()
    .flatMap((entry) => {
      const { word } = entry;
      if (
        !entry.isLevel ||
        entry.isStruck ||
        entry.marks.length === 0 ||
        !AMOUNT.test(word.text)
      )
        return [];
      if (!/[.,]\d\d?$/.test(word.text)) joinCents(entry, ledger);
      const ending = endingOfColumn(entry, ledger);
      const own = endingOf(word.text);
      // A year or a count may head a column, but "1250" among cents has likely lost its point.
      const isOdd =
        ending &&
        own !== ending &&
        (own
          ? own[0] !== ending[0] || own.length === ending.length - 1
          : /\d{3}/.test(word.text) && !/^(19|20)\d\d$/.test(word.text));
      // Without a currency or a column, it could be a telephone's number or a version.
      const mended =
        ending || /\p{Sc}/u.test(word.text)
          ? mendMalformed(word.text)
          : word.text;
      if (!isOdd && mended === word.text) return [];
      word.text = mended;
      markForChecking(word);
      return isOdd ? [doubtAbout(entry.marks, [entry], ledger)] : [];
    });
