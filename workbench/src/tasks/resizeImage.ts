import {
  type ByteSource,
  type ReportProgress,
  type SaveOutput,
} from "../bytes";
import type { AddNote } from "../errors";
import { readStill } from "../image/assertWhole";
import { drawCovering } from "../image/canvas";
import { decodePages } from "../image/decodeImage";
import { formatLike, saveImage } from "../image/encodeImage";

type Input = {
  source: ByteSource;
  sizes: { w: number; h: number; suffix: string }[];
  save: SaveOutput;
  note: AddNote;
  onProgress?: ReportProgress;
};

export const resizeImage = async (input: Input) => {
  const { source, sizes, save, note, onProgress } = input;
  const bytes = await readStill(source, note);
  for await (const picture of decodePages(source.name, bytes)) {
    for (const [index, { w, h, suffix }] of sizes.entries()) {
      const canvas = drawCovering(picture, { width: w, height: h });
      await saveImage(save, suffix, canvas, formatLike(bytes, canvas));
      onProgress?.((index + 1) / sizes.length);
    }
  }
};
