import { createPen, type Picture } from "./canvas";

/** EXIF's orientations, as the turn or mirroring that each asks for. */
const MATRICES = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
} as const;

export type Orientation = keyof typeof MATRICES;

export const toOrientation = (tag: unknown): Orientation =>
  typeof tag === "number" && tag in MATRICES ? (tag as Orientation) : 1;

/** The size once turned, and the matrix that takes a stored point there. */
export const orientationTransform = (
  { width, height }: { width: number; height: number },
  orientation: Orientation,
) => {
  const [a, b, c, d] = MATRICES[orientation];
  const size = a ? { width, height } : { width: height, height: width };
  const e = a + c < 0 ? size.width : 0;
  const f = b + d < 0 ? size.height : 0;
  return { size, matrix: [a, b, c, d, e, f] as const };
};

export const orient = (picture: Picture, orientation: Orientation) => {
  const { size, matrix } = orientationTransform(picture, orientation);
  const pen = createPen(size);
  pen.setTransform(...matrix);
  pen.drawImage(picture, 0, 0);
  return pen.canvas;
};
