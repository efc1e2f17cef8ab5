import * as z from "zod";

/** Pages count from 1, and both ends are included. */
export type PageRange = { first: number; last: number };

const range = String.raw`\s*0*[1-9]\d*\s*(-\s*0*[1-9]\d*\s*)?`;

const toRange = (text: string): PageRange => {
  const [first, last = first] = text.split("-").map(Number);
  return { first, last };
};

/** Reads a choice of pages such as "1-3,7". */
export const pageRangesSchema = z
  .string()
  .regex(
    new RegExp(`^${range}(,${range})*$`),
    'must list pages from 1 up, such as "1-3,7"',
  )
  .transform((text) => text.split(",").map(toRange))
  .refine(
    (ranges) => ranges.every(({ first, last }) => first <= last),
    "has a range that runs backwards",
  );
