import { highest, lowest } from "@right-click/common/layout/lists";
import type { Point } from "@right-click/common/page/words";
import type { Box } from "@/ink/marks";

export const centreOf = ({ left, right, top, bottom }: Box): Point => [
  (left + right) / 2,
  (top + bottom) / 2,
];

const meet = (a: Box, b: Box) =>
  a.left <= b.right &&
  b.left <= a.right &&
  a.top <= b.bottom &&
  b.top <= a.bottom;

export const holds = ({ left, right, top, bottom }: Box, [x, y]: Point) =>
  x >= left && x <= right && y >= top && y <= bottom;

export const around = (boxes: Box[]): Box => ({
  left: lowest(boxes, ({ left }) => left),
  top: lowest(boxes, ({ top }) => top),
  right: highest(boxes, ({ right }) => right),
  bottom: highest(boxes, ({ bottom }) => bottom),
});

/** Makes a quick search for the items that meet a box. `step` is about an item's size. */
export const searchByBox = <Item extends Box>(items: Item[], step: number) => {
  const squares = new Map<number, Item[]>();
  const eachSquare = (box: Box, visit: (key: number) => void) => {
    for (let y = Math.floor(box.top / step); y <= box.bottom / step; y++)
      for (let x = Math.floor(box.left / step); x <= box.right / step; x++)
        visit(y * 4096 + x);
  };
  for (const item of items)
    eachSquare(item, (key) => {
      if (!squares.get(key)?.push(item)) squares.set(key, [item]);
    });
  return (box: Box) => {
    const found = new Set<Item>();
    eachSquare(box, (key) => {
      for (const item of squares.get(key) ?? [])
        if (meet(item, box)) found.add(item);
    });
    return [...found];
  };
};

/** Groups items that are linked by gaps of at most `along` to the side and `across` up or down. */
export const cluster = <Item extends Box>(
  items: Item[],
  along: number,
  across = along,
): Item[][] => {
  const near = searchByBox(items, 2 * Math.max(along, across, 8));
  const open = new Set(items);
  const groups: Item[][] = [];
  for (const first of open) {
    const group = [first];
    open.delete(first);
    for (const { left, right, top, bottom } of group)
      for (const other of near({
        left: left - along,
        right: right + along,
        top: top - across,
        bottom: bottom + across,
      }))
        if (open.delete(other)) group.push(other);
    groups.push(group);
  }
  return groups;
};
