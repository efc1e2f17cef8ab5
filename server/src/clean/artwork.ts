import { best, quantile, shareOf, sum } from "@right-click/common/layout/lists";
import {
  coloursOf,
  dilate,
  erode,
  logOf,
  patchesOf,
  type Plane,
  planeOf,
  quantileWhere,
  steepnessOf,
  subtract,
} from "@right-click/common/scan/plane";
import range from "lodash/range.js";
import { fillIn } from "@/clean/fillIn";
import { SCANNED_WHITE } from "@/clean/findSheet";
import type { Survey } from "@/clean/survey";
import {
  areaOf,
  grow,
  intersect,
  type Rect,
  rectAround,
} from "@/documents/rect";

/** Light changes by less than this share from one side of a pixel to the other. */
const GENTLE_CHANGE = 0.025;
/** As logarithms: how much darker than paper, or how far off its tint, a shape is. */
const LEAST_DEPTH = 0.05;
const LEAST_TINT = 0.12;
/** No crease casts a shadow this deep. */
const INK_DEPTH = 0.8;
const BLACK_DEPTH = 1.4;
/** A printed fill's depth varies by less than this, and a shadow's by more. */
const EVEN_DEPTH = 0.04;
/** In square text heights. */
const [LEAST_FILL_AREA, LEAST_BOX_AREA] = [6, 4];
/** A fill covers this much of the rectangle around it. A crease's shadow is ragged. */
const FILL_COVER = { bare: 0.45, underText: 0.7 };
/** A rectangle this dark along its rim is printed, whatever it holds. */
const BOX_DEPTH = 0.25;
/** A small shape of any outline is printed if it is this dark, with these shares of it sharp and off the border. */
const SOLID = { depth: 0.45, sharpRim: 0.7, offBorder: 0.9 };
/** In pixels: the width of a shape's steep edge. */
const BORDER_REACH = 5;
/** Unlike a shadow, a picture has fine detail of this contrast in this share of it. */
const [LEAST_DETAIL, BUSY_SHARE] = [0.15, 0.08];
/** A picture goes on while this much of its next row or column is darker than paper. */
const PICTURE_COVER = 0.45;
const PICTURE_DEPTH = 0.1;
/** The most of the page that a thumb, or a sliver of the ground, covers. */
const THUMB_AREA = 0.025;

/** For each pixel, how much darker it is than the open paper around it, and how far off its tint. */
const compareWithPaper = (
  wiped: Plane[],
  { small, isText, isOnPaper }: Survey,
) => {
  const logs = wiped.map(logOf);
  // Yellow highlighting shows only in blue, which is the noisiest.
  const yellow = planeOf(
    small,
    (at) => (logs[1].data[at] - logs[2].data[at]) / 3,
  );
  const steepness = dilate(steepnessOf([logs[1], yellow]), 1).data;
  const smooth = patchesOf(
    small,
    (at) => isOnPaper.data[at] && steepness[at] < GENTLE_CHANGE,
  );
  const open = best(smooth, (patch) =>
    sum(patch, (at) => (0.3 + isText.data[at]) * wiped[1].data[at] ** 2),
  );
  const isOpen = new Float32Array(steepness.length);
  for (const at of open ?? []) isOpen[at] = 1;
  const [red, depth, blue] = logs.map(
    (plane) => subtract(fillIn(plane, isOpen), plane).data,
  );
  const tint = depth.map(
    (green, at) => Math.abs(red[at] - green) + Math.abs(blue[at] - green),
  );
  const warmth = blue.map((value, at) => value - red[at]);
  return {
    depth,
    tint,
    warmth,
    islands: smooth.filter((patch) => patch !== open),
  };
};

const pixelsIn = ({ left, top, right, bottom }: Rect, width: number) =>
  range(top, bottom, 1).flatMap((y) =>
    range(y * width + left, y * width + right, 1),
  );

const edgeOf = (rect: Rect, width: number) =>
  [
    { right: rect.left + 1 },
    { bottom: rect.top + 1 },
    { left: rect.right - 1 },
    { top: rect.bottom - 1 },
  ].flatMap((line) => pixelsIn({ ...rect, ...line }, width));

const boundsOf = (patch: number[], width: number): Rect => {
  const rect = rectAround(
    patch.map((at) => [at % width, Math.floor(at / width)]),
  );
  return { ...rect, right: rect.right + 1, bottom: rect.bottom + 1 };
};

/** Grows a rectangle by a row or a column for as long as one is part of the picture. */
const growOver = (
  core: Rect,
  page: Rect,
  isPicture: (line: number[]) => boolean,
) => {
  for (let rect = core; ;) {
    const { left, top, right, bottom } = rect;
    const wider = intersect(page, grow(rect, 1));
    const takes = (line: Partial<Rect>) =>
      isPicture(pixelsIn({ ...rect, ...line }, page.right));
    const next = {
      left: takes({ left: wider.left, right: left }) ? wider.left : left,
      top: takes({ top: wider.top, bottom: top }) ? wider.top : top,
      right: takes({ left: right, right: wider.right }) ? wider.right : right,
      bottom: takes({ top: bottom, bottom: wider.bottom })
        ? wider.bottom
        : bottom,
    };
    if (
      next.left === left &&
      next.top === top &&
      next.right === right &&
      next.bottom === bottom
    )
      return rect;
    rect = next;
  }
};

/**
 * With the print wiped off a page, what is left is its light, but for what
 * stands out as no shadow does: even fills, pictures around a dark or coloured
 * core, and at the border, thumbs.
 */
export const findArtwork = (wiped: Plane[], survey: Survey) => {
  const { small, isText, isOnPaper, textHeight } = survey;
  const { width, height } = small;
  const { depth, tint, warmth, islands } = compareWithPaper(wiped, survey);
  const detail = coloursOf(small)[1].data.map(
    (value, at) => 1 - value / wiped[1].data[at],
  );
  const isInner = erode(isOnPaper, BORDER_REACH).data;
  // Nothing lies on a scanner's glass but the page.
  const isAtBorder = (patch: number[]) =>
    !survey.isScan && patch.some((at) => !isInner[at]);
  const textShare = (patch: number[]) =>
    shareOf(patch, (at) => isText.data[at]);
  const depthOf = (patch: number[], share: number) =>
    quantile(
      patch.map((at) => depth[at]),
      share,
    );
  const isLarge = (patch: number[], area: number) =>
    patch.length > area * textHeight ** 2;
  const page = { left: 0, top: 0, right: width, bottom: height };
  const rimOf = (patch: number[], margin: number) =>
    edgeOf(intersect(page, grow(boundsOf(patch, width), margin)), width);

  const fills = planeOf(small, () => 0);
  for (const patch of islands) {
    if (!isLarge(patch, LEAST_FILL_AREA) || isAtBorder(patch)) continue;
    const [least, most] = [depthOf(patch, 0.2), depthOf(patch, 0.8)];
    const isFill =
      least > LEAST_DEPTH &&
      most - least < EVEN_DEPTH * (1 + 2 * least) &&
      patch.length >
        (textShare(patch) > 0.1 ? FILL_COVER.underText : FILL_COVER.bare) *
          areaOf(boundsOf(patch, width)) &&
      depthOf(rimOf(patch, BORDER_REACH), 0.4) < least / 2;
    if (isFill) for (const at of patch) fills.data[at] = 1;
  }
  // A fill's own edge is steep, and so no part of its smooth patch.
  const isArtwork = dilate(fills, 3);
  const keep = (rect: Rect) => {
    for (const at of pixelsIn(rect, width)) isArtwork.data[at] = 1;
  };

  // A scanner lights a page evenly but for its borders, so any other shade on white paper is printed.
  if (survey.isScan && quantileWhere(wiped[1].data, 0.6) > SCANNED_WHITE) {
    const frame = new Set(edgeOf(page, width));
    for (const patch of patchesOf(
      small,
      (at) => depth[at] > LEAST_DEPTH || tint[at] > LEAST_TINT / 2,
    ))
      if (isLarge(patch, LEAST_BOX_AREA) && !patch.some((at) => frame.has(at)))
        for (const at of patch) isArtwork.data[at] = 1;
  }

  for (const patch of patchesOf(
    small,
    (at) => isOnPaper.data[at] && depth[at] > BOX_DEPTH,
  )) {
    if (!isLarge(patch, LEAST_BOX_AREA) || isAtBorder(patch)) continue;
    if (
      depthOf(rimOf(patch, -2), 0.25) > BOX_DEPTH &&
      depthOf(rimOf(patch, 2), 0.6) < BOX_DEPTH / 2
    )
      keep(boundsOf(patch, width));
  }

  for (const patch of patchesOf(small, (at) => survey.isPicture.data[at]))
    if (!isAtBorder(patch) && textShare(patch) < 0.05)
      keep(boundsOf(patch, width));

  const darkness = planeOf(small, (at) => Math.max(0, depth[at]));
  const [beside, nearby] = [1, 3].map((reach) => erode(darkness, reach).data);
  for (const patch of patchesOf(
    small,
    (at) => isOnPaper.data[at] && depth[at] > SOLID.depth,
  )) {
    if (!isLarge(patch, 1)) continue;
    const rim = patch.filter((at) => beside[at] <= SOLID.depth);
    const light = depthOf(patch, 0.5) / 3;
    if (
      shareOf(rim, (at) => nearby[at] < light) > SOLID.sharpRim &&
      shareOf(patch, (at) => isInner[at]) > SOLID.offBorder &&
      patch.length < THUMB_AREA * width * height
    )
      for (const at of patch) isArtwork.data[at] = 1;
  }

  const thumbs = planeOf(small, () => 0);
  const cores = patchesOf(
    small,
    (at) =>
      isOnPaper.data[at] && (depth[at] > INK_DEPTH || tint[at] > LEAST_TINT),
  );
  for (const core of cores) {
    if (core.every((at) => isArtwork.data[at]) || !isLarge(core, 1)) continue;
    const isThumb =
      isAtBorder(core) &&
      textShare(core) < 0.02 &&
      core.length < THUMB_AREA * width * height &&
      (shareOf(core, (at) => warmth[at] > LEAST_TINT) > 0.5 ||
        shareOf(core, (at) => isInner[at]) < 0.2);
    if (isThumb) {
      for (const at of core) thumbs.data[at] = 1;
      continue;
    }
    const rect = growOver(
      boundsOf(core, width),
      page,
      (line) =>
        depthOf(line, 1 - PICTURE_COVER) > PICTURE_DEPTH &&
        textShare(line) < 0.1,
    );
    // A shadow is smooth, and reaches the paper's border or has print all over it.
    const within = pixelsIn(rect, width);
    const isBusy =
      shareOf(within, (at) => !isText.data[at] && detail[at] > LEAST_DETAIL) >
      BUSY_SHARE;
    const isShadow =
      isAtBorder(within) ||
      (textShare(core) > 0.3 &&
        shareOf(core, (at) => tint[at] > LEAST_TINT) < 0.5);
    if (isBusy || !isShadow) keep(rect);
    else if (
      depthOf(core, 0.5) > BLACK_DEPTH ||
      (!isAtBorder(core) &&
        textShare(core) < 0.3 &&
        depthOf(rimOf(core, 3), 0.5) < INK_DEPTH / 2)
    )
      keep(boundsOf(core, width));
  }
  const isNearThumb = dilate(thumbs, 3).data;
  const isBlanked = planeOf(small, (at) =>
    Number(!isOnPaper.data[at] || isNearThumb[at] > isText.data[at]),
  );
  return { isArtwork, isBlanked };
};
