import { findCorners } from "@right-click/common/scan/findCorners";
import { SEARCH_SIDE } from "@right-click/common/scan/outline";

import type { ByteSource } from "../bytes";
import { pixelsOf, redraw, toDataUri } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";

const PREVIEW_SIDE = 1400;

/** A photo's preview, and where the page in it seems to be. */
export const inspectPhoto = async ({ source }: { source: ByteSource }) => {
  const photo = await decodeImage(source);
  const preview = redraw(photo, fitWithin(photo, PREVIEW_SIDE), "white");
  const { data, width, height } = pixelsOf(
    redraw(preview, fitWithin(photo, SEARCH_SIDE)),
  );
  return {
    preview: {
      uri: await toDataUri(preview, "image/jpeg"),
      width: preview.width,
      height: preview.height,
    },
    corners: findCorners({ data, width, height, channels: 4 }),
  };
};
