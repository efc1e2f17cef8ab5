import { type ByteSource, saveBytes, type SaveOutput } from "../bytes";
import type { AddNote } from "../errors";
import { readWhole } from "../image/assertWhole";
import { EXTENSIONS, type ImageFormat } from "../image/formats";
import { withoutMetadata } from "../image/metadata/withoutMetadata";
import { sniffFormat } from "../image/sniffFormat";
import { editImage } from "./editImage";

type Input = { source: ByteSource; save: SaveOutput; note: AddNote };

const ENDINGS = { ...EXTENSIONS, webp: ".webp" };

/** Cuts the metadata out where it can, and else draws the pixels afresh. */
export const stripMetadata = async (input: Input) => {
  const bytes = await readWhole(input.source);
  const bare = withoutMetadata(bytes);
  if (bare?.orientation !== 1) return editImage(input);
  const format = sniffFormat(bytes) as ImageFormat | "webp";
  await saveBytes(input.save, ENDINGS[format], bare.bytes);
};
