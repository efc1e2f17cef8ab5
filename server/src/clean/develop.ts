import type { Cleaning } from "@right-click/common/api/ocr";
import type { Picture } from "@right-click/common/export/pdf/picturePage";
import { dilate, type Plane, planeOf } from "@right-click/common/scan/plane";
import { findCreases } from "@/clean/creases";
import { encodeGreyPrint, encodeJpeg } from "@/clean/encode";
import { findTones } from "@/clean/findTones";
import { findLighting } from "@/clean/lighting";
import { rescale, toImage } from "@/clean/pixels";
import type { FlatPage } from "@/clean/resample";
import type { Survey } from "@/clean/survey";
import {
  centreOnEdges,
  measureInk,
  deepen,
  evenOut,
  inkEdges,
  measureGrain,
  sharpen,
  stressHairlines,
  findCurves,
} from "@/clean/tones";
import type { Raster } from "@/pixels/raster";
import { encodeBilevel, encodeFax } from "@/searchable/encodeBilevel";

/** Dots per inch. Black and white needs more of them for smooth letters. */
const DPI = {
  bilevel: 300,
  toned: 200,
};
/** Bytes for each square inch: 280 and 83 kB for A4. */
const BUDGET = { toned: 2900, print: 860 };
/** A page with tones over more than this share has tinted print too, which black and white would mottle. */
const MOSTLY_TONED = 0.2;

/** Print of fewer pixels than this in the photo is told apart by its greys: in one bit, "e" turns to "o". */
const LEAST_BILEVEL_TEXT = 23;
/** As a share of the paper's light: paler print would fall to pieces in one bit. */
const FADED = { scan: 0.25, photo: 0.5 };

/**
 * Turns a flat page into its picture: white paper and dark print, in the look
 * that was asked for. `auto` gives print in one or two bits, over a picture of only
 * those places that need grey or colour.
 */
export const develop = async (
  flat: FlatPage,
  grey: Raster,
  survey: Survey,
  look: Cleaning,
  dpi: number,
): Promise<Picture> => {
  const lighting = findLighting(survey);
  const grain = measureGrain(grey);
  const creases = survey.isScan
    ? undefined
    : await findCreases(grey, survey, lighting);
  evenOut(grey, lighting, creases);
  const measured = measureInk(grey, survey);
  const { ink, softness, usualInk } = measured;
  const isBlurred = !survey.isScan || flat.enlargement > 1;
  const textHeight = (survey.textHeight * flat.width) / survey.small.width;
  const squareInches = (flat.width * flat.height) / dpi ** 2;

  const curves = findCurves(measured, grain, survey, lighting);

  const inTones = async (
    hasColour: boolean,
    isKept = planeOf(ink, () => 1),
  ) => {
    const scale = Math.min(1, DPI.toned / dpi);
    const drawn = await (hasColour
      ? flat.draw(scale, "colour", isKept)
      : rescale(grey, scale));
    if (hasColour) evenOut(drawn, lighting);
    const page = isBlurred ? await stressHairlines(drawn) : drawn;
    deepen(page, curves, isKept);
    return encodeJpeg(page, BUDGET.toned * squareInches);
  };
  const asPrint = async (isToned: Plane, tones: "halftone" | "blank") => {
    if (isBlurred) await sharpen(grey);
    centreOnEdges(grey, inkEdges(ink), isToned, tones);
    return toImage(grey).resize(
      Math.round(grey.width * (isBlurred ? Math.max(1, DPI.bilevel / dpi) : 1)),
      null,
      { kernel: "cubic" },
    );
  };

  if (look === "bw")
    return encodeBilevel(await asPrint(lighting.isArtwork, "halftone"));
  if (look !== "auto") return inTones(look === "colour");
  const { isToned, hasColour } = findTones(survey, lighting, ink, softness);
  const tonedShare =
    isToned.data.reduce((sum, value) => sum + value) / isToned.data.length;
  if (tonedShare > MOSTLY_TONED) return inTones(hasColour);
  const under =
    tonedShare > 0 && (await inTones(hasColour, dilate(isToned, 1)));
  const isCoarse =
    isBlurred && textHeight / flat.enlargement < LEAST_BILEVEL_TEXT;
  if (isCoarse || usualInk > (survey.isScan ? FADED.scan : FADED.photo)) {
    const page = await stressHairlines(grey);
    deepen(
      page,
      curves,
      planeOf(isToned, (at) => 1 - isToned.data[at]),
    );
    const print = await encodeGreyPrint(
      page,
      textHeight,
      BUDGET.print * squareInches,
    );
    return under ? { ...under, print } : print;
  }
  const print = await asPrint(isToned, "blank");
  return under
    ? { ...under, print: await encodeFax(print) }
    : encodeBilevel(print);
};
