export { default as takeWhile } from "lodash/takeWhile.js";

export const sum = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
) => {
  let total = 0;
  for (let at = 0; at < items.length; at++) total += valueOf(items[at]);
  return total;
};

export const lowest = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((least, item) => Math.min(least, valueOf(item)), Infinity);

export const highest = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((most, item) => Math.max(most, valueOf(item)), -Infinity);

/** The first item with the greatest value; none if all have -Infinity. */
export const best = <Item>(
  items: Item[],
  valueOf: (item: Item) => number,
): Item | undefined => {
  let [winner, record]: [Item | undefined, number] = [undefined, -Infinity];
  for (const item of items) {
    const value = valueOf(item);
    if (value > record) [winner, record] = [item, value];
  }
  return winner;
};

/** The fraction of the items that pass; 0 of none. */
export const shareOf = <Item>(
  items: Item[],
  passes: (item: Item, index: number) => unknown,
) => items.filter(passes).length / (items.length || 1);

/** The value that `fraction` of the values lie below; 0 of none. */
export const quantile = (values: ArrayLike<number>, fraction: number): number =>
  new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ??
  0;

/** The value that a `fraction` of the items' weight lies below. */
export const weightedQuantile = <Item>(
  items: Item[],
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number,
  fraction: number,
) => {
  let left = fraction * sum(items, weightOf);
  const item = [...items]
    .sort((a, b) => valueOf(a) - valueOf(b))
    .find((each) => (left -= weightOf(each)) <= 0);
  return item === undefined ? undefined : valueOf(item);
};

export const median = (values: number[]): number => quantile(values, 0.5);

/** Each item but the first, with the one before it. */
export const pairsOf = <Item>(items: Item[]): [Item, Item][] =>
  items.slice(1).map((item, index) => [items[index], item]);

/** Cuts a list before each item that starts a new group. */
export const splitBefore = <Item>(
  items: Item[],
  startsGroup: (item: Item, group: Item[], index: number) => boolean,
): Item[][] => {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const group = groups[groups.length - 1];
    if (index === 0 || startsGroup(item, group, index)) groups.push([item]);
    else group.push(item);
  });
  return groups;
};

export const lastOf = <Item>(items: Item[]): Item => items[items.length - 1];

/** How many of the sorted items have a value below `limit`. */
export const countBelow = <Item>(
  sorted: Item[],
  limit: number,
  valueOf: (item: Item) => number,
): number => {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (valueOf(sorted[middle]) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Makes a function that finds the items whose value lies in a range, lowest first. */
export const indexBy = <Item>(
  items: Item[],
  valueOf: (item: Item) => number,
) => {
  const sorted = [...items].sort((a, b) => valueOf(a) - valueOf(b));
  return (from: number, to: number): Item[] =>
    sorted.slice(
      countBelow(sorted, from, valueOf),
      countBelow(sorted, to, valueOf),
    );
};

export const groupBy = <Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
