import sum from "lodash/sum";

import { type ByteSource, CHUNK_SIZE } from "../bytes";

const SAMPLE_BYTES = 16 * 1024;
const SAMPLE_PLACES = [0.1, 0.3, 0.5, 0.7, 0.9];
const MIN_SAVING = 0.03;

/** Photos and video don't shrink, and trying is most of an archive's time. */
export const isWorthDeflating = async ({ size, read }: ByteSource) => {
  if (size < CHUNK_SIZE) return true;
  // Each by itself, since Deflate cannot see that distant parts are alike.
  const deflatedSizeAt = async (place: number) => {
    const sample = await read(Math.floor(size * place), SAMPLE_BYTES);
    const deflated = new Blob([sample])
      .stream()
      .pipeThrough(new CompressionStream("deflate"));
    return (await new Response(deflated).arrayBuffer()).byteLength;
  };
  const sizes = await Promise.all(SAMPLE_PLACES.map(deflatedSizeAt));
  return sum(sizes) < sizes.length * SAMPLE_BYTES * (1 - MIN_SAVING);
};
