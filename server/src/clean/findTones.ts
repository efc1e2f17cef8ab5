import { quantile, shareOf } from "@right-click/common/layout/lists";
import {
  coloursOf,
  dilate,
  erode,
  patchesOf,
  type Plane,
  planeOf,
  quantileWhere,
} from "@right-click/common/scan/plane";
import type { Lighting } from "@/clean/lighting";
import type { Survey } from "@/clean/survey";
import { FAINTEST_MARK } from "@/clean/tones";

/** How far apart a coloured mark's channels are, as a share of the paper's light, at its edge and at its heart. */
const [FAINT_COLOUR, CLEAR_COLOUR] = [0.07, 0.14];
/** Under a coloured light, black print is tinted too, so up to this share of a word's colour is ignored. */
const TEXT_COLOUR_DISCOUNT = 0.4;
/** Within this many text heights, one light's ratio of red to blue changes by less than this factor. */
const [LIGHT_REACH, ONE_LIGHT] = [4, 1.15];
/** In square text heights: a smaller spot of colour or of grey is a blemish. */
const LEAST_AREA = 0.5;
const LEAST_FAINT_AREA = 3;
/** As shares of the paper's light: pencil and blurred print lie between these. */
const [DARKEST_FAINT, LIGHTEST_FAINT] = [0.68, 0.86];
/** Marks that fade this many times more slowly than the page's print would turn to blots. */
const SOFT = 1.7;

/** Where a page holds what black and white would lose: pictures, fills, colour and faint marks. */
export const findTones = (
  { small, isText, textHeight }: Survey,
  { paper, isArtwork, isBlanked }: Lighting,
  ink: Plane,
  softness: Plane,
) => {
  const [red, green, blue] = coloursOf(small).map(
    ({ data }, channel) =>
      planeOf(small, (at) =>
        Math.min(1, data[at] / Math.max(1, paper[channel].data[at])),
      ).data,
  );
  // Where two lights meet, the paper's own tint is known only so well.
  const warmth = planeOf(
    small,
    (at) => (1 + paper[0].data[at]) / (1 + paper[2].data[at]),
  );
  const [warmest, coolest] = [dilate, erode].map(
    (spread) => spread(warmth, Math.round(LIGHT_REACH * textHeight)).data,
  );
  const spreads = planeOf(
    small,
    (at) =>
      Math.max(red[at], green[at], blue[at]) -
      Math.min(red[at], green[at], blue[at]),
  ).data;
  const ofPrint = quantileWhere(spreads, 0.75, (at) => isText.data[at]);
  const colour = planeOf(
    small,
    (at) =>
      spreads[at] -
      isText.data[at] * Math.min(ofPrint, TEXT_COLOUR_DISCOUNT * spreads[at]) -
      Math.max(0, warmest[at] / coolest[at] - ONE_LIGHT),
  ).data;
  const patchesOver = (area: number, passes: (at: number) => unknown) =>
    patchesOf(small, (at) => !isBlanked.data[at] && passes(at)).filter(
      ({ length }) => length > area * textHeight ** 2,
    );
  const coloured = patchesOver(
    LEAST_AREA,
    (at) => colour[at] > FAINT_COLOUR,
  ).filter(
    (patch) =>
      quantile(
        patch.map((at) => colour[at]),
        0.8,
      ) > CLEAR_COLOUR,
  );
  const faint = patchesOver(
    LEAST_FAINT_AREA,
    (at) => ink.data[at] < LIGHTEST_FAINT,
  ).filter(
    (patch) => shareOf(patch, (at) => ink.data[at] > DARKEST_FAINT) > 0.7,
  );
  const crisp = quantileWhere(softness.data, 0.5, (at) => isText.data[at]);
  const soft = patchesOver(
    LEAST_AREA * 2,
    (at) => ink.data[at] < FAINTEST_MARK && softness.data[at] > SOFT * crisp,
  );
  const isToned = planeOf(small, (at) => isArtwork.data[at]);
  for (const at of [...coloured, ...faint, ...soft].flat())
    isToned.data[at] = 1;
  return { isToned: dilate(isToned, 2), hasColour: coloured.length > 0 };
};
