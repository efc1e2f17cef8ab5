import {
  centredRect,
  type Point,
  type Rect,
  type Size,
} from "@right-click/workbench/image/geometry";
import clamp from "lodash/clamp";

/** Width over height. */
export const RATIOS = { "1:1": 1, "4:3": 4 / 3, "16:9": 16 / 9, "5:7": 5 / 7 };

/** A corner, as the way that it lies from the box's middle: each is -1 or 1. */
export type Corner = Point;

/** The image that a box stays within, and the ratio that it keeps, if any. */
export type CropLimits = { image: Size; ratio?: number };

export const largestBox = ({ image, ratio }: CropLimits) =>
  centredRect(image, ratio ?? image.width / image.height);

export const moveBox = (box: Rect, to: Point, { image }: CropLimits): Rect => ({
  ...box,
  x: clamp(to.x, 0, image.width - box.width),
  y: clamp(to.y, 0, image.height - box.height),
});

const fitSize = (wanted: Size, room: Size, ratio?: number): Size => {
  if (!ratio) {
    return {
      width: clamp(wanted.width, 1, room.width),
      height: clamp(wanted.height, 1, room.height),
    };
  }
  // The point of the ratio's diagonal that is nearest to the wanted corner.
  const nearest = (wanted.width * ratio + wanted.height) / (ratio ** 2 + 1);
  const tallest = Math.min(room.height, room.width / ratio);
  const height = Math.min(Math.max(nearest, 2), tallest);
  return { width: height * ratio, height };
};

/** Moves one corner towards a size, while the opposite corner stays put. */
export const resizeBox = (
  box: Rect,
  corner: Corner,
  wanted: Size,
  { image, ratio }: CropLimits,
): Rect => {
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const room = {
    width: corner.x > 0 ? image.width - box.x : right,
    height: corner.y > 0 ? image.height - box.y : bottom,
  };
  const { width, height } = fitSize(wanted, room, ratio);
  return {
    x: corner.x > 0 ? box.x : right - width,
    y: corner.y > 0 ? box.y : bottom - height,
    width,
    height,
  };
};

/** A box as it was typed: its top left corner holds, and its size gives way to the image's edge. */
export const placeBox = (box: Rect, limits: CropLimits) =>
  resizeBox(box, { x: 1, y: 1 }, box, limits);

/** The height follows the rounded width, so the ratio holds within a pixel. */
export const toWholePixels = (box: Rect, limits: CropLimits): Rect => {
  const { image, ratio } = limits;
  const width = clamp(Math.round(box.width), 1, image.width);
  const height = clamp(
    Math.round(ratio ? width / ratio : box.height),
    1,
    image.height,
  );
  const place = { x: Math.round(box.x), y: Math.round(box.y) };
  return moveBox({ ...place, width, height }, place, limits);
};
