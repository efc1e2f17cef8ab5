import {
  dilate,
  logOf,
  type Plane,
  planeOf,
  quantileWhere,
  steepnessOf,
  wipe,
} from "@right-click/common/scan/plane";
import type { Lighting } from "@/clean/lighting";
import { rescale, stretchPlane } from "@/clean/pixels";
import type { Survey } from "@/clean/survey";
import type { Raster } from "@/pixels/raster";

/** Creases are sought on a copy whose text is this many pixels high. There, no stroke is wider than twice the reach. */
const [TEXT_PIXELS, STROKE_REACH] = [9, 2];
/** As shares of the light around: what lies beyond these is no crease. */
const [DEEPEST, BRIGHTEST] = [0.7, 1.04];
/** On creased paper, the light changes by this much across a pixel of the survey in this share of the text. */
const CREASED = { change: 0.04, share: 0.1 };

/** Around small print the ground is surely paper. Elsewhere a pale shape is a shadow only on a creased sheet. */
const findBarePaper = (
  { isText, isLargeText }: Survey,
  { grey, isArtwork }: Lighting,
) => {
  const changes = steepnessOf([logOf(grey)]).data;
  const isCreased =
    quantileWhere(changes, 1 - CREASED.share, (at) => isText.data[at]) >
    CREASED.change;
  const isNearText = dilate(isText, 1).data;
  return planeOf(grey, (at) =>
    isArtwork.data[at] || isLargeText.data[at]
      ? 0
      : Number(isCreased || isNearText[at]),
  );
};

/** The shade that is too narrow for the survey to tell from print, as shares of the light that it found. */
export const findCreases = async (
  page: Raster,
  survey: Survey,
  lighting: Lighting,
): Promise<Plane> => {
  const textHeight = (survey.textHeight * page.width) / survey.small.width;
  const copy = await rescale(page, Math.min(0.5, TEXT_PIXELS / textHeight));
  const wiped = wipe(
    { ...copy, data: new Float32Array(copy.data) },
    STROKE_REACH,
  );
  const [light, isBare] = [lighting.grey, findBarePaper(survey, lighting)].map(
    (plane) => stretchPlane(plane, copy).data,
  );
  const { data } = wiped;
  for (let at = 0; at < data.length; at++) {
    const share = (1 + data[at]) / (1 + light[at]);
    data[at] =
      1 + isBare[at] * (Math.min(Math.max(share, DEEPEST), BRIGHTEST) - 1);
  }
  return wiped;
};
