import { lookalikeKey } from "@/files/names";
import { ancestorsOf } from "@/files/paths";
import { CALLS_AT_ONCE } from "@/files/read";
import type { Move } from "@/files/types";

/**
 * Cuts a run of steps into batches whose steps can be made in any order: no
 * place of one step is, holds or lies in a place of another.
 */
export const toBatches = (steps: Move[]) => {
  const batches: Move[][] = [];
  const places = new Set<string>();
  const holders = new Set<string>();
  const isInvolved = (place: string) =>
    holders.has(place) || ancestorsOf(place).some((at) => places.has(at));

  for (const step of steps) {
    const own = [step.from, step.to].map(lookalikeKey);
    const batch = batches.at(-1);
    if (batch && batch.length < CALLS_AT_ONCE && !own.some(isInvolved)) {
      batch.push(step);
    } else {
      batches.push([step]);
      places.clear();
      holders.clear();
    }
    own.forEach((place) => places.add(place));
    own.flatMap(ancestorsOf).forEach((holder) => holders.add(holder));
  }
  return batches;
};
