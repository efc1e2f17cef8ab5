import type { ByteSource } from "../bytes";
import { pixelsOf, redraw, toDataUri } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";
import { findCorners, SEARCH_SIDE } from "../scan/findCorners";

const PREVIEW_SIDE = 1400;

/** A photo's preview, and where the page in it seems to be. */
export const inspectPhoto = async ({ source }: { source: ByteSource }) => {
  const photo = await decodeImage(source);
  const preview = redraw(photo, fitWithin(photo, PREVIEW_SIDE), "white");
  const small = pixelsOf(redraw(preview, fitWithin(photo, SEARCH_SIDE)));
  return {
    preview: {
      uri: await toDataUri(preview, "image/jpeg"),
      width: preview.width,
      height: preview.height,
    },
    corners: findCorners(small),
  };
};
