export const sum = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const lowest = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((least, item) => Math.min(least, valueOf(item)), Infinity);

export const highest = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((most, item) => Math.max(most, valueOf(item)), -Infinity);

/** The first item with the greatest value. */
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
  Float64Array.from(values).sort()[
    Math.floor((values.length - 1) * fraction)
  ] ?? 0;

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
