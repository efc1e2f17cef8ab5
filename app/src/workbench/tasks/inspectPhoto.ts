import type { ByteSource } from "../bytes";
import { pixelsOf, redraw, toDataUri } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";
import { findCorners } from "../scan/findCorners";

const PREVIEW_SIDE = 1400;
/** Small enough that print blurs into the paper. */
const SEARCH_SIDE = 240;

/** A photo's preview, and where the page in it seems to be. */
export const inspectPhoto = async ({ source }: { source: ByteSource }) => {
  const photo = await decodeImage(source);
  const preview = redraw(photo, fitWithin(photo, PREVIEW_SIDE), "white");
  const { data, width, height } = pixelsOf(
    redraw(preview, fitWithin(photo, SEARCH_SIDE)),
  );
  // Green is nearly all of brightness, under a warm lamp too.
  const grey = Uint8Array.from(
    { length: width * height },
    (_, at) => data[at * 4 + 1],
  );
  return {
    preview: {
      uri: await toDataUri(preview, "image/jpeg"),
      width: preview.width,
      height: preview.height,
    },
    corners: findCorners({ data: grey, width, height }),
  };
};
