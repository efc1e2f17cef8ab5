import { tagAt } from "@right-click/common/pictures/binary";
import { isHeifCutShort } from "@right-click/common/pictures/heifBoxes";
import { isJpegUnended, stripJpeg } from "@right-click/common/pictures/jpeg";

import { type Bytes, type ByteSource, readAll } from "../bytes";
import { type AddNote, WorkbenchError } from "../errors";
import { isAnimated } from "./isAnimated";
import { stripPng } from "./metadata/png";
import { sniffFormat } from "./sniffFormat";

const isCutShort = async (bytes: Bytes) => {
  const format = sniffFormat(bytes);
  if (format === "heic") return isHeifCutShort(bytes);
  if (format === "png")
    return tagAt(stripPng(bytes).bytes.subarray(-8), 0, 4) !== "IEND";
  if (format !== "jpeg" || !isJpegUnended(bytes)) return false;
  // Some cameras write every pixel but no end marker, which only a decoder can tell.
  const { lacksData } = await import("./decode/lacksData");
  return lacksData(stripJpeg(bytes));
};

/** A decoder shows what there is of a file that is cut short, but a copy of that would pass as whole. */
export const assertWhole = async (name: string, bytes: Bytes) => {
  if (await isCutShort(bytes)) throw new WorkbenchError("cutShort", { name });
};

/** Reads an image that a tool will save a copy of. */
export const readWhole = async (source: ByteSource) => {
  const bytes = await readAll(source);
  await assertWhole(source.name, bytes);
  return bytes;
};

/** The same for a tool whose copy cannot move. */
export const readStill = async (source: ByteSource, note: AddNote) => {
  const bytes = await readWhole(source);
  if (isAnimated(bytes)) note("firstFrame", source.name);
  return bytes;
};
