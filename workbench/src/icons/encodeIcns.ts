import {
  bigEndian,
  concatBytes,
  tagBytes,
} from "@right-click/common/pictures/binary";
import { pixelsOf } from "../image/canvas";
import type { IconPainter } from "./iconPainter";

const PNG_SIDES = {
  ic11: 32,
  ic12: 64,
  ic07: 128,
  ic13: 256,
  ic08: 256,
  ic14: 512,
  ic09: 512,
  ic10: 1024,
};

/** Finder garbles a PNG at these two sizes, so they take the older form. */
const PLANAR_ICONS = [
  { side: 16, colourType: "is32", maskType: "s8mk" },
  { side: 32, colourType: "il32", maskType: "l8mk" },
];

const LONGEST_RUN = 128;

const block = (type: string, parts: ArrayLike<number>[]) => {
  const body = concatBytes(parts);
  return concatBytes([tagBytes(type), bigEndian(4, body.length + 8), body]);
};

/** The format's run-length coding, using only its literal runs. */
const asRuns = (plane: Uint8ClampedArray) =>
  Array.from({ length: plane.length / LONGEST_RUN }, (_, run) => [
    LONGEST_RUN - 1,
    ...plane.subarray(run * LONGEST_RUN, (run + 1) * LONGEST_RUN),
  ]);

export const encodeIcns = async (painter: IconPainter) => {
  const planar = PLANAR_ICONS.flatMap(({ side, colourType, maskType }) => {
    const { data } = pixelsOf(painter.draw(side));
    const plane = (channel: number) =>
      data.filter((_, at) => at % 4 === channel);
    return [
      block(colourType, [0, 1, 2].map(plane).flatMap(asRuns)),
      block(maskType, [plane(3)]),
    ];
  });
  const pngs = await Promise.all(
    Object.entries(PNG_SIDES).map(async ([type, side]) =>
      block(type, [await painter.png(side)]),
    ),
  );
  return block("icns", [...planar, ...pngs]);
};
