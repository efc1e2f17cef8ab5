import type { Bytes } from "../../bytes";
import { sniffFormat } from "../sniffFormat";
import { stripJpeg } from "@right-click/common/pictures/jpeg";
import { stripPng } from "./png";
import { stripWebp } from "./webp";

/** `orientation` is the turn that the bare file still needs to be upright. */
type Bare = { bytes: Bytes; orientation: number };

/** The same pixels with no metadata, for the formats that can be cut so. */
export const withoutMetadata = (bytes: Bytes): Bare | undefined => {
  const format = sniffFormat(bytes);
  if (format === "png") return stripPng(bytes);
  if (format === "webp") return stripWebp(bytes);
  // Every viewer honours a JPEG's orientation, so that stays in the file.
  if (format === "jpeg") return { bytes: stripJpeg(bytes), orientation: 1 };
  return undefined;
};
