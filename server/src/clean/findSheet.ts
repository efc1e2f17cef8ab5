import {
  best,
  highest,
  lastOf,
  median,
  pairsOf,
  quantile,
  shareOf,
} from "@right-click/common/layout/lists";
import {
  angleOf,
  between,
  distance,
  heightOf,
} from "@right-click/common/page/geometry";
import { wordsIn } from "@right-click/common/page/runs";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Point, Quad } from "@right-click/common/page/words";
import { scaleCorners, WHOLE_PHOTO } from "@right-click/common/scan/corners";
import {
  type BorderPoint,
  findOutline,
  isSeen,
  type Outline,
  SEARCH_SIDE,
} from "@right-click/common/scan/outline";
import { quantileWhere } from "@right-click/common/scan/plane";
import { findPhrases, meanAngle, type Phrase } from "@/clean/baselines";
import { CELLS, unbend } from "@/clean/bends";
import { findPose, viewFromAbove, type Warp } from "@/clean/camera";
import {
  alignmentGuides,
  edgeGuides,
  type Mapping,
  ruleGuides,
  textGuides,
} from "@/clean/guides";
import { rescale } from "@/clean/pixels";
import {
  cornersOf,
  grow,
  type Rect,
  rectAround,
  shareWithin,
} from "@/documents/rect";
import type { Size } from "@/documents/source";
import type { Raster } from "@/pixels/raster";

/** The paper in a photo. Its `area` and `textHeight` are on the flat page. */
export type Sheet = Warp & {
  area: Rect;
  outline: Outline;
  textHeight: number;
  /** How many times wider and higher than its area it may really be. */
  slack: Size;
  /** It fills the picture and has no bends, as from a scanner. */
  isScan: boolean;
};

/** With no text to go by, print is taken to be this share of the picture's longer side. */
const USUAL_TEXT_SHARE = 1 / 80;
/** In line heights: nine in ten of a scan's lines stray no further than this from level. */
const STRAIGHT = 0.2;
/** In radians: less skew than this is not seen, and not worth blurring the print for. */
const UNSEEN_SKEW = 0.002;
/** Paper this light has been through a scanner, as no camera shows it so all over. */
export const SCANNED_WHITE = 235;
/** Given corners say less than a seen edge, which may bend between them. */
const GIVEN_CLARITY = 0.35;

/** A photo shows even a flat sheet's shape no more exactly than the least of these. */
const SLACK = { least: 1.06, perBow: 4, most: 1.4 };

/** What a page holds at the least: of the text, or where there is none, of the photo. */
const LEAST_SHARE = { ofText: 0.8, ofPhoto: 0.1 };

const isMostlySeen = (side: BorderPoint[]) => shareOf(side, isSeen) > 0.5;

/** Grass and gravel are read as a letter or two. */
const isSurelyText = (text: string, confidence: number) =>
  text.length > 2 && confidence > 0.6;

/** The outline with straight sides between the corners, from the one at the text's top left. */
const outlineThrough = (
  corners: Quad,
  angle: number,
  clarity: number,
): Outline => {
  const turns = [0, 1, 2, 3].map(
    (first) => [...corners.slice(first), ...corners.slice(0, first)] as Quad,
  );
  const turned =
    best(turns, (quad) => Math.cos(angleOf(quad) - angle)) ?? corners;
  const sides = pairsOf([...turned, turned[0]]).map(([from, to]) =>
    Array.from({ length: 65 }, (_, step) => ({
      point: between(from, to, step / 64),
      clarity,
    })),
  );
  return { corners: turned, sides };
};

const searchOutline = (
  small: Raster,
  photo: Raster,
  text: Quad[],
  angle: number,
): Outline => {
  const scaled =
    (from: Raster, to: Raster): Mapping =>
    ([x, y]) => [(x * to.width) / from.width, (y * to.height) / from.height];
  const toPhoto = scaled(small, photo);
  const { corners, sides } = findOutline(
    small,
    text.map((box) => box.map(scaled(photo, small)) as Quad),
    angle,
  );
  return {
    corners: corners.map(toPhoto) as Quad,
    sides: sides.map((side) =>
      side.map(({ point, clarity }) => ({ point: toPhoto(point), clarity })),
    ),
  };
};

/** In a picture that shows no sheet, the search ends on some scrap of it. */
const couldBePage = ({ sides }: Outline, text: Quad[], frame: Quad) => {
  const bounds = rectAround(sides.flat().map(({ point }) => point));
  if (text.length > 0)
    return shareWithin(rectAround(text.flat()), bounds) > LEAST_SHARE.ofText;
  return shareWithin(rectAround(frame), bounds) > LEAST_SHARE.ofPhoto;
};

const isStraight = (phrases: Phrase[], flatten: Mapping, height: number) => {
  const strays = textGuides(phrases, flatten).flatMap(({ points, axis }) => {
    const levels = points.map((point) => flatten(point)[axis]);
    const level = median(levels);
    return levels.map((value) => Math.abs(value - level));
  });
  return quantile(strays, 0.9) < STRAIGHT * height;
};

/** The rectangle that the outline's sides follow. One that is not seen loses none of the photo. */
const areaWithin = ({ sides }: Outline, flatten: Mapping): Rect => {
  const [top, right, bottom, left] = sides.map((side, at) => {
    const outwards = at === 1 || at === 2 ? 1 : -1;
    const depthOf = ({ point }: { point: Point }) =>
      outwards * flatten(point)[(at + 1) % 2];
    return (
      outwards *
      (isMostlySeen(side) ? median(side.map(depthOf)) : highest(side, depthOf))
    );
  });
  return { left, top, right, bottom };
};

/** A sheet that curls away from the camera looks shorter along its bowed sides. */
const slackOf = ({ sides }: Outline): Size => {
  const [top, right, bottom, left] = sides.map((side) => {
    const [from, to] = [side[0].point, lastOf(side).point];
    const bow =
      distance(side[side.length >> 1].point, between(from, to, 0.5)) /
      distance(from, to);
    return isMostlySeen(side) ? bow : 0;
  });
  const slackFor = (bow: number) =>
    Math.min(SLACK.most, SLACK.least + SLACK.perBow * bow);
  return {
    width: slackFor(Math.min(top, bottom)),
    height: slackFor(Math.min(left, right)),
  };
};

/** Finds the paper and how it lies, by its text and its edges, or within the given corners. */
export const findSheet = async (
  photo: Raster,
  { runs, rotation, ink }: PageWords,
  corners?: Quad,
): Promise<Sheet> => {
  const longerSide = Math.max(photo.width, photo.height);
  const text = wordsIn(runs)
    .filter(
      ({ text, confidence, isJoinedToPrevious }) =>
        isJoinedToPrevious || isSurelyText(text, confidence),
    )
    .map(({ box }) => box);
  const textHeight =
    median(text.map(heightOf)) || longerSide * USUAL_TEXT_SHARE;
  const upright = (-rotation * Math.PI) / 180;
  const angle = meanAngle(text, upright);
  const phrases = findPhrases(photo, runs);
  const ofText = textGuides(
    phrases,
    viewFromAbove(photo, [angle, 0, 0]).flatten,
  );

  const small = await rescale(photo, SEARCH_SIDE / longerSide);
  const frame = scaleCorners(WHOLE_PHOTO, photo.width, photo.height);
  const found = corners
    ? outlineThrough(corners, angle, GIVEN_CLARITY)
    : searchOutline(small, photo, text, angle);
  const outline =
    corners || couldBePage(found, text, frame)
      ? found
      : outlineThrough(frame, angle, 0);
  const seenSides = outline.sides.filter(isMostlySeen).length;
  const isWhite = quantileWhere(small.data, 0.6) > SCANNED_WHITE;
  const [roll] = findPose(photo, ofText, angle, 1);
  const level = viewFromAbove(photo, [
    Math.abs(roll - upright) < UNSEEN_SKEW ? upright : roll,
    0,
    0,
  ]);
  // On a scan, a lone edge is a band or a picture that is printed up to the border.
  if (
    !corners &&
    seenSides < (isWhite ? 4 : 1) &&
    isStraight(phrases, level.flatten, textHeight)
  ) {
    const turned = viewFromAbove(photo, [upright, 0, 0]);
    return {
      ...level,
      area: rectAround([
        ...frame.map(turned.flatten),
        ...text.flat().map(level.flatten),
      ]),
      outline: outlineThrough(frame, angle, 0),
      textHeight,
      slack: { width: 1, height: 1 },
      isScan: true,
    };
  }

  const known = [
    ...ofText,
    ...ruleGuides(ink?.rules ?? [], level.flatten, textHeight),
    ...edgeGuides(outline),
  ];
  const withAlignments = ({ flatten }: Warp) => [
    ...known,
    ...alignmentGuides(phrases, flatten, textHeight),
  ];
  const rough = viewFromAbove(photo, findPose(photo, known, roll));
  const view = viewFromAbove(
    photo,
    findPose(photo, withAlignments(rough), roll),
  );
  const reach = rectAround(
    outline.sides.flat().map(({ point }) => view.flatten(point)),
  );
  const warp = unbend(
    view,
    withAlignments(unbend(view, known, reach, CELLS.rough)),
    reach,
    CELLS.fine,
  );
  const held = corners
    ? []
    : cornersOf(
        grow(rectAround(text.flat().map(warp.flatten)), textHeight / 2),
      );
  const area = rectAround([
    ...cornersOf(areaWithin(outline, warp.flatten)),
    ...(text.length ? held : []),
  ]);
  return {
    ...warp,
    area,
    outline,
    textHeight,
    slack: slackOf(outline),
    isScan: false,
  };
};
