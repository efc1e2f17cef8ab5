import { createShakeDetector } from "@/features/Browser/services/shakeDetector";

const countShakes = (forces, stepMs) => {
  const completesShake = createShakeDetector();
  return forces.filter((force, at) => completesShake(force, at * stepMs))
    .length;
};

test.each([
  ["a shake", [3, 1, 3, 1, 3, 1], 100, 1],
  ["one long bump", [1, 3, 3, 3, 3, 1], 100, 0],
  ["bumps far apart", [3, 1, 3, 1, 3, 1], 400, 0],
  ["a walk", [1.4, 0.7, 1.4, 0.7, 1.4], 100, 0],
])("%s", (_, forces, stepMs, shakes) => {
  expect(countShakes(forces, stepMs)).toBe(shakes);
});
