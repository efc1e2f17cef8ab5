import {
  coloursOf,
  dilate,
  type Plane,
  planeOf,
  quantileWhere,
  wipe,
} from "@right-click/common/scan/plane";
import { findArtwork } from "@/clean/artwork";
import { fillIn } from "@/clean/fillIn";
import { greyOf } from "@/clean/pixels";
import type { Survey } from "@/clean/survey";

export type Lighting = {
  /** Red, green and blue: what blank paper would show at each place. */
  paper: Plane[];
  /** The same in a grey picture. */
  grey: Plane;
  /** Pictures and filled shapes, whose tones are to be kept. */
  isArtwork: Plane;
  /** Thumbs and slivers of the ground, and all that lies off the paper. */
  isBlanked: Plane;
};

/** In text heights: marks up to twice this across are print. */
const PRINT_REACH = 0.6;

/** Whether the words are lighter than what lies around them, so that there is no white paper to restore. */
const isLightOnDark = ({ small, isText }: Survey, reach: number) => {
  const light = coloursOf(small)[1].data;
  const isNear = dilate(isText, reach).data;
  const around = quantileWhere(
    light,
    0.5,
    (at) => isNear[at] > isText.data[at],
  );
  const [darkest, lightest] = [0.1, 0.9].map((fraction) =>
    quantileWhere(light, fraction, (at) => isText.data[at]),
  );
  return lightest - around > around - darkest;
};

/** Tells the light on a page from what is printed on it. Under artwork, it is taken from the paper around. */
export const findLighting = (survey: Survey): Lighting => {
  const reach = Math.max(2, Math.round(PRINT_REACH * survey.textHeight));
  if (isLightOnDark(survey, reach)) {
    const all = (value: number) => planeOf(survey.small, () => value);
    return {
      paper: [all(255), all(255), all(255)],
      grey: all(255),
      isArtwork: all(1),
      isBlanked: planeOf(survey.small, (at) => 1 - survey.isOnPaper.data[at]),
    };
  }
  const wiped = coloursOf(survey.small).map((plane) => wipe(plane, reach));
  const found = findArtwork(wiped, survey);
  const isArtwork = dilate(found.isArtwork, 1);
  const isLit = isArtwork.data.map((isCovered, at) =>
    Number(!isCovered && !found.isBlanked.data[at]),
  );
  const paper = wiped.map((plane) => fillIn(plane, isLit));
  const [red, green, blue] = paper.map(({ data }) => data);
  return {
    paper,
    grey: planeOf(isArtwork, (at) => greyOf(red[at], green[at], blue[at])),
    isArtwork,
    isBlanked: found.isBlanked,
  };
};
