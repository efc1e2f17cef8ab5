import fc from "fast-check";
import { pageRangesSchema } from "../../src/api/pageRanges";

const range = fc
  .tuple(fc.integer({ min: 1, max: 2000 }), fc.nat(50))
  .map(([first, more]) => ({ first, last: first + more }));

test("reads back any ranges that are written out, however they are spaced", () => {
  const property = fc.property(
    fc.array(range, { minLength: 1 }),
    fc.constantFrom("", " "),
    (ranges, gap) => {
      const text = ranges
        .map(({ first, last }) =>
          first === last ? first : `${first}${gap}-${gap}${last}`,
        )
        .join(`,${gap}`);
      expect(pageRangesSchema.parse(text)).toEqual(ranges);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("accepts nothing but whole pages from 1 up, in ranges that run forwards", () => {
  const text = fc.string({
    unit: fc.constantFrom(..."0129-, .e"),
    maxLength: 6,
  });
  const property = fc.property(text, (choice) =>
    (pageRangesSchema.safeParse(choice).data ?? []).every(
      ({ first, last }) =>
        Number.isInteger(first) && first >= 1 && last >= first,
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each(["", "0", "3-1", "1,", "1-", "1.5", "one"])("refuses %j", (text) => {
  expect(pageRangesSchema.safeParse(text).success).toBe(false);
});
