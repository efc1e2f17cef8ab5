export type DecimalMark = "." | ",";

/** A number as a page prints it. */
export type Amount = {
  /** Signed and ungrouped, with a decimal point: "-1234.50". */
  digits: string;
  isGrouped: boolean;
  isBracketed: boolean;
  /** A currency or a per cent sign, with any space beside it. */
  before: string;
  after: string;
};

const CURRENCY =
  "[A-Z]{0,2}[$€£¥₹₺₽₩₪₫฿₱₦₴]|USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|MXN|BRL|SEK|NOK|DKK|PLN|CZK|RM|Rp|Rs\\.?|kr\\.?|zł|Kč|Ft|TL|lei|円|元";
const MINUS = /[-−–]/;
/** Each side may hold a unit and a sign, in either order. */
const AMOUNT = new RegExp(
  `^[-−–+(]? ?((?:${CURRENCY}) ?)?[-−–(]? ?([.,]?\\d(?:[\\d.,'’ ]*\\d)?)\\)?( ?(?:%|${CURRENCY}))? ?[-−–)]?$`,
);
/** In threes, or in India's twos before the last three. No leading zero. */
const WHOLE_PART =
  /^(?:0?|[1-9]\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{3}\1)*\d{3}|[1-9]\d?,(?:\d\d,)+\d{3})$/;
/** An account or a telephone has a number, but not an amount. */
const IDENTIFIER = /^(?:0\d+|\d{10,}|\+\d[\d ]{6,})$/;
/** A spreadsheet would round any more. */
const MAX_DIGITS = 15;

const parse = (printed: string, mark: DecimalMark): Amount | undefined => {
  const text = printed.replace(/\s/g, " ");
  const match = AMOUNT.exec(text);
  if (!match || IDENTIFIER.test(text)) return undefined;
  const [, before = "", number, after = ""] = match;
  const signs = text.replace(/[^-−–+()]/g, "");
  const [whole, fraction, ...more] = number.split(mark);
  const wholeDigits = whole.replace(/\D/g, "");
  const isSound =
    (signs === "()" || /^[^()]?$/.test(signs)) &&
    more.length === 0 &&
    WHOLE_PART.test(whole) &&
    !/\D/.test(fraction ?? "") &&
    wholeDigits.length + (fraction?.length ?? 0) <= MAX_DIGITS;
  if (!isSound) return undefined;
  const isBracketed = signs === "()";
  const sign = isBracketed || MINUS.test(signs) ? "-" : "";
  return {
    digits: `${sign}${wholeDigits || 0}${fraction ? `.${fraction}` : ""}`,
    isGrouped: wholeDigits !== whole,
    isBracketed,
    before,
    after,
  };
};

/** The mark that most of the texts need. "1,234" reads either way, and has no say. */
export const decimalMarkOf = (texts: string[]): DecimalMark | undefined => {
  const lead = texts.reduce(
    (sum, text) => sum + Number(!parse(text, ",")) - Number(!parse(text, ".")),
    0,
  );
  if (lead === 0) return undefined;
  return lead > 0 ? "." : ",";
};

/** Beside "567", the point in "1.234" parts thousands. */
const guessMark = (column: string[]): DecimalMark =>
  column.some((text) => /^\d{3}$/.test(text)) &&
  !column.some((text) => text.includes(","))
    ? ","
    : ".";

/** The amount in each of a column's cells that holds one. `usual` is the document's mark. */
export const amountsIn = (column: string[], usual?: DecimalMark) => {
  const mark = decimalMarkOf(column) ?? usual ?? guessMark(column);
  const hasIdentifiers = column.some((text) => IDENTIFIER.test(text));
  return column.map((text) =>
    hasIdentifiers && /^\d+$/.test(text) ? undefined : parse(text, mark),
  );
};
