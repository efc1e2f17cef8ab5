export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** The value that `share` (0 to 1) of the values lie below. */
export const quantile = (values: ArrayLike<number>, share: number) =>
  Float32Array.from(values).sort()[
    Math.min(values.length - 1, Math.floor(values.length * share))
  ];

/** The first of the items with the highest value. There must be one. */
export const bestOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((best, item) => (valueOf(item) > valueOf(best) ? item : best));
