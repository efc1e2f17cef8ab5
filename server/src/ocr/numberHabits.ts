/** In nats: how unlikely a number is in a shape that its page does not use. */
const COSTS = { malformed: 3, foreign: 4.5, letterForDigit: 3 };
/** A page has a habit if this many of its numbers show it, and five times as many as show the other. */
const LEAST_EXAMPLES = 3;
const LEAST_LEAD = 5;

const NUMBER = /\d+(?:[.,]\d+)+/g;

const numbersIn = (text: string): string[] => text.match(NUMBER) ?? [];

/** One sign for both thousands and cents, as in 7.281.31. A date has no part of three digits. */
const MALFORMED = /^[1-9]\d{0,2}([.,])(?:\d{3}\1)+\d{1,2}$/;
/** Either thousands or three decimals. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const decimalSignOf = (number: string) =>
  AMBIGUOUS.test(number)
    ? undefined
    : /^(?:\d+|[\d.]+(?=,)|[\d,]+(?=\.))([.,])\d+$/.exec(number)?.[1];

/** Learns how a page writes its numbers, and gives the cost of a text that breaks with that. */
export const learnNumberHabits = (texts: string[]) => {
  const numbers = texts.flatMap(numbersIn);
  const signs = numbers.map(decimalSignOf);
  const [points, commas] = [".", ","].map(
    (sign) => signs.filter((other) => other === sign).length,
  );
  const hasHabit =
    Math.max(points, commas) >=
    Math.max(LEAST_EXAMPLES, LEAST_LEAD * Math.min(points, commas));
  const decimalSign = points > commas ? "." : ",";
  const thousandths = numbers.filter(
    (number, i) => signs[i] && /[.,]\d{3,}$/.test(number),
  ).length;
  const countsThousandths =
    thousandths * LEAST_LEAD * LEAST_LEAD > Math.max(points, commas);

  const costOf = (number: string) => {
    if (MALFORMED.test(number)) return COSTS.malformed;
    if (!hasHabit) return 0;
    const isForeign = AMBIGUOUS.test(number)
      ? number.includes(decimalSign) && !countsThousandths
      : (decimalSignOf(number) ?? decimalSign) !== decimalSign;
    return isForeign ? COSTS.foreign : 0;
  };
  return (text: string) =>
    Math.max(
      /[Oo][.,]\d\d\b|\d[.,](?:[Oo][\dOo]|\d[Oo])\b/.test(text)
        ? COSTS.letterForDigit
        : 0,
      ...numbersIn(text).map(costOf),
    );
};

/** Gives the thousands of a malformed number the other sign. */
export const mendMalformed = (text: string) =>
  text.replace(NUMBER, (number) => {
    const sign = MALFORMED.exec(number)?.[1];
    return sign
      ? number.replace(/[.,](?=\d{3})/g, sign === "." ? "," : ".")
      : number;
  });
