import type { ByteSource, SaveOutput } from "../bytes";
import type { AddNote } from "../errors";
import { readStill } from "../image/assertWhole";
import {
  drawCovering,
  fillBehind,
  penOf,
  type Picture,
  redraw,
} from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { saveImage } from "../image/encodeImage";
import { gradientLine } from "../image/geometry";

export type Fill<Image> =
  | { type: "none" }
  | { type: "solid"; colour: string }
  | { type: "gradient"; from: string; to: string; angle: number }
  | { type: "image"; image: Image };

type Input = {
  /** The image that `cutout` was made of. */
  source: ByteSource;
  cutout: ByteSource;
  fill: Fill<ByteSource>;
  save: SaveOutput;
  note: AddNote;
};

const compose = async (cutout: Picture, fill: Input["fill"]) => {
  if (fill.type === "image") {
    const backdrop = drawCovering(await decodeImage(fill.image), cutout);
    penOf(backdrop).drawImage(cutout, 0, 0);
    return backdrop;
  }
  const canvas = redraw(cutout);
  if (fill.type === "none") return canvas;
  if (fill.type === "solid") return fillBehind(canvas, fill.colour);
  const { x1, y1, x2, y2 } = gradientLine(cutout, fill.angle);
  const gradient = penOf(canvas).createLinearGradient(x1, y1, x2, y2);
  gradient.addColorStop(0, fill.from);
  gradient.addColorStop(1, fill.to);
  return fillBehind(canvas, gradient);
};

export const fillBackground = async (input: Input) => {
  const { source, cutout, fill, save, note } = input;
  await readStill(source, note);
  const canvas = await compose(await decodeImage(cutout), fill);
  await saveImage(save, "", canvas, "png");
};
