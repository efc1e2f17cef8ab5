import { imageMeta } from "image-meta";

import type { Size } from "../export/pdf/pageSpace";
import type { Picture } from "../export/pdf/picturePage";
import { isStorable } from "../export/pdf/png";
import { tagAt } from "./binary";
import { faxPagesOf } from "./fax";

/** `size` is the picture's as it is shown. */
export type SizedPicture = { picture: Picture; size: Size };

const FIRST_SIDEWAYS_ORIENTATION = 5;

/**
 * A file's pages in the coding that they have, which a PDF can hold for a JPEG,
 * an opaque PNG and a Group 4 TIFF. Any other file gives none, and has to be
 * decoded.
 */
export const storedPictures = (bytes: Uint8Array): SizedPicture[] => {
  const start = tagAt(bytes, 0, 4);
  if (start === "II*\0" || start === "MM\0*")
    return faxPagesOf(bytes).map((picture) => ({ picture, size: picture }));
  const isJpeg = start.startsWith("\xff\xd8");
  if (!isJpeg && !(start === "\x89PNG" && isStorable(bytes))) return [];
  const { width = 0, height = 0, orientation = 1 } = imageMeta(bytes);
  const isOnItsSide = isJpeg && orientation >= FIRST_SIDEWAYS_ORIENTATION;
  return [
    {
      picture: { format: isJpeg ? "jpeg" : "png", bytes },
      size: isOnItsSide ? { width: height, height: width } : { width, height },
    },
  ];
};
