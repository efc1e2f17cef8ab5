import { createPen, type Picture } from "./canvas";

/** The turn or mirroring that each EXIF orientation, from 1 to 8, asks for. */
const MATRICES = [
  [1, 0, 0, 1],
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, 1, -1, 0],
  [0, -1, -1, 0],
  [0, -1, 1, 0],
];

export const orient = (picture: Picture, orientation: number) => {
  const [a, b, c, d] = MATRICES[orientation - 1] ?? MATRICES[0];
  const { width, height } = picture;
  const pen = createPen(a ? picture : { width: height, height: width });
  const right = a + c < 0 ? pen.canvas.width : 0;
  const down = b + d < 0 ? pen.canvas.height : 0;
  pen.setTransform(a, b, c, d, right, down);
  pen.drawImage(picture, 0, 0);
  pen.resetTransform();
  return pen.canvas;
};
