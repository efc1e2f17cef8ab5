import fc from "fast-check";
import {
  largestBox,
  moveBox,
  RATIOS,
  resizeBox,
  toWholePixels,
} from "@/features/Images/services/cropBox";

const side = fc.integer({ min: 3, max: 9000 });
const anywhere = fc.double({ min: -20_000, max: 20_000, noNaN: true });
const direction = fc.constantFrom(-1, 1);
const drag = fc.record({
  corner: fc.option(fc.record({ x: direction, y: direction })),
  to: fc.record({ x: anywhere, y: anywhere }),
});

test("after any drags the box is in the image, and in ratio within a pixel", () => {
  const limits = fc.record({
    image: fc.record({ width: side, height: side }),
    ratio: fc.constantFrom(undefined, ...Object.values(RATIOS)),
  });
  fc.assert(
    fc.property(limits, fc.array(drag), (limits, drags) => {
      let box = toWholePixels(largestBox(limits), limits);
      for (const { corner, to } of drags) {
        const dragged = corner
          ? resizeBox(box, corner, { width: to.x, height: to.y }, limits)
          : moveBox(box, to, limits);
        box = toWholePixels(dragged, limits);
      }
      const { image, ratio = box.width / box.height } = limits;
      expect(Object.values(box).every(Number.isInteger)).toBe(true);
      expect(
        Math.min(box.x, box.y, box.width - 1, box.height - 1),
      ).toBeGreaterThanOrEqual(0);
      expect(box.x + box.width).toBeLessThanOrEqual(image.width);
      expect(box.y + box.height).toBeLessThanOrEqual(image.height);
      expect(Math.abs(box.width - box.height * ratio)).toBeLessThanOrEqual(1);
      expect(Math.abs(box.height - box.width / ratio)).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the opposite corner stays where it is", () => {
  const box = { x: 100, y: 100, width: 200, height: 200 };
  const limits = { image: { width: 1000, height: 500 } };
  expect(
    resizeBox(box, { x: -1, y: 1 }, { width: 900, height: 50 }, limits),
  ).toEqual({ x: 0, y: 100, width: 300, height: 50 });
});
