import { type ByteSource, readAll, saveBytes, type SaveOutput } from "../bytes";
import { EXTENSIONS, type ImageFormat } from "../image/formats";
import { withoutMetadata } from "../image/metadata/withoutMetadata";
import { sniffFormat } from "../image/sniffFormat";
import { editImage } from "./editImage";

type Input = { source: ByteSource; save: SaveOutput };

const ENDINGS = { ...EXTENSIONS, webp: ".webp" };

/** Cuts the metadata out where it can, and else draws the pixels afresh. */
export const stripMetadata = async (input: Input) => {
  const bytes = await readAll(input.source);
  const bare = withoutMetadata(bytes);
  if (bare?.orientation !== 1) return editImage(input);
  const format = sniffFormat(bytes) as ImageFormat | "webp";
  await saveBytes(input.save, ENDINGS[format], bare.bytes);
};
