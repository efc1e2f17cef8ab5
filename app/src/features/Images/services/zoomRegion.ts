import {
  type Point,
  type Rect,
  scaleSize,
  type Size,
} from "@right-click/workbench/image/geometry";
import clamp from "lodash/clamp";

/** At the closest zoom, about this many pixels lie along the longer side. */
const FEWEST_PIXELS = 16;

export const canZoomIn = (image: Size, zoom: number) =>
  Math.max(image.width, image.height) / zoom >= 2 * FEWEST_PIXELS;

/** The whole pixels that show at a zoom, as nearly around a point as fit. */
export const zoomRegion = (image: Size, zoom: number, around: Point): Rect => {
  const { width, height } = scaleSize(image, 1 / zoom);
  return {
    x: clamp(around.x - Math.floor(width / 2), 0, image.width - width),
    y: clamp(around.y - Math.floor(height / 2), 0, image.height - height),
    width,
    height,
  };
};

/** The image's pixel under a touch on a region that is shown at a scale. */
export const pixelAt = (touch: Point, region: Rect, scale: number): Point => ({
  x: region.x + clamp(Math.floor(touch.x / scale), 0, region.width - 1),
  y: region.y + clamp(Math.floor(touch.y / scale), 0, region.height - 1),
});
