import {
  type ByteSource,
  readAll,
  type ReportProgress,
  type SaveOutput,
} from "../bytes";
import { drawCovering } from "../image/canvas";
import { decodeFirstPage } from "../image/decodeImage";
import { formatLike, saveImage } from "../image/encodeImage";

type Input = {
  source: ByteSource;
  sizes: { w: number; h: number; suffix: string }[];
  save: SaveOutput;
  onProgress?: ReportProgress;
};

export const resizeImage = async (input: Input) => {
  const { source, sizes, save, onProgress } = input;
  const bytes = await readAll(source);
  const picture = await decodeFirstPage(source.name, bytes);
  for (const [index, { w, h, suffix }] of sizes.entries()) {
    const canvas = drawCovering(picture, { width: w, height: h });
    await saveImage(save, suffix, canvas, formatLike(bytes, canvas));
    onProgress?.((index + 1) / sizes.length);
  }
};
