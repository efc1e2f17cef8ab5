import type { ByteSource } from "../bytes";
import { createPen, drawRegion, pixelsOf, toDataUri } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin, type Point, type Rect } from "../image/geometry";
import { PREVIEW_SIDE, toPreviewUri } from "../image/toPreviewUri";

type Input = { source: ByteSource };

/** A region smaller than this is enlarged here, where it can be kept sharp. */
const SHARP_SIDE = 1024;

/** Holds the whole image, to answer for any of its pixels. */
export const inspectImage = async ({ source }: Input) => {
  const picture = await decodeImage(source);
  return {
    width: picture.width,
    height: picture.height,

    readPixel: async (point: Point) => {
      const pixel = drawRegion(picture, { ...point, width: 1, height: 1 });
      const [r, g, b, alpha] = pixelsOf(pixel).data;
      return { r, g, b, a: alpha / 255 };
    },

    /** Enlarged pixels stay square, so that each can be told apart. */
    showRegion: async (rect: Rect) => {
      const zoom = Math.floor(SHARP_SIDE / Math.max(rect.width, rect.height));
      if (zoom < 2) {
        return toPreviewUri(
          drawRegion(picture, rect, fitWithin(rect, PREVIEW_SIDE)),
        );
      }
      const [width, height] = [rect.width * zoom, rect.height * zoom];
      const pen = createPen({ width, height });
      pen.imageSmoothingEnabled = false;
      pen.drawImage(drawRegion(picture, rect), 0, 0, width, height);
      return toDataUri(pen.canvas, "image/png");
    },
  };
};
