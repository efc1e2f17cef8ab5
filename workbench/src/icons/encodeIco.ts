import { concatBytes, littleEndian } from "@right-click/common/pictures/binary";
import type { IconPainter } from "./iconPainter";

const [HEADER_LENGTH, ENTRY_LENGTH] = [6, 16];

export const encodeIco = async (painter: IconPainter, sides: number[]) => {
  const pngs = await Promise.all(sides.map((side) => painter.png(side)));
  let offset = HEADER_LENGTH + ENTRY_LENGTH * sides.length;
  const entries = pngs.map(({ length }, index) => {
    // A side is one byte, in which 0 stands for 256.
    const side = sides[index] % 256;
    const place = littleEndian(4, length, offset);
    offset += length;
    return [side, side, 0, 0, ...littleEndian(2, 1, 32), ...place];
  });
  return concatBytes([
    littleEndian(2, 0, 1, sides.length),
    ...entries,
    ...pngs,
  ]);
};
