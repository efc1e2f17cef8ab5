import { type ByteSource, CHUNK_SIZE } from "../bytes";

const SAMPLE_BYTES = 16 * 1024;
const SAMPLE_PLACES = [0.1, 0.3, 0.5, 0.7, 0.9];
const MIN_SAVING = 0.03;

/** Photos and video don't shrink, and trying is most of an archive's time. */
export const isWorthDeflating = async ({ size, read }: ByteSource) => {
  if (size < CHUNK_SIZE) return true;
  const sample = new Blob(
    await Promise.all(
      SAMPLE_PLACES.map((at) => read(Math.floor(size * at), SAMPLE_BYTES)),
    ),
  );
  const deflated = sample
    .stream()
    .pipeThrough(new CompressionStream("deflate"));
  const { byteLength } = await new Response(deflated).arrayBuffer();
  return byteLength < sample.size * (1 - MIN_SAVING);
};
