import type { Cleaning } from "@right-click/common/api/ocr";
import type { Picture } from "@right-click/common/export/pdf/picturePage";
import type { Plane } from "@right-click/common/scan/plane";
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
  keepOnly,
  sharpen,
} from "@/clean/tones";
import type { Raster } from "@/pixels/raster";
import { encodeBilevel, encodeFax } from "@/searchable/encodeBilevel";

/** Dots per inch. Black and white needs more of them for smooth letters. */
const DPI = {
  bilevel: 300,
  toned: 200,
};
const SHARPENING = {
  bilevel: 5,
  toned: 2.5,
};
/** A busy page steps down until it takes no more than this: 260 kB for A4. */
const JPEG = { qualities: [65, 45, 30], bytesASquareInch: 2700 };
/** A page with tones over more than this share has tinted print too, which black and white would mottle. */
const MOSTLY_TONED = 0.2;

/** Print of fewer pixels than this in the photo is told apart by its greys: in one bit, "e" turns to "o". */
const LEAST_BILEVEL_TEXT = 23;

const isCoarse = (flat: FlatPage, { small, textHeight, isScan }: Survey) =>
  !isScan &&
  (textHeight * flat.width) / small.width / flat.enlargement <
    LEAST_BILEVEL_TEXT;

const toJpeg = async (page: Raster, budget: number): Promise<Picture> => {
  let bytes = Buffer.alloc(0);
  for (const quality of JPEG.qualities) {
    bytes = await toImage(page)
      .jpeg({ quality, quantisationTable: 3 })
      .toBuffer();
    if (bytes.length <= budget) break;
  }
  return { format: "jpeg", bytes };
};

/**
 * Turns a flat page into its picture: white paper and dark print, in the look
 * that was asked for. `auto` gives black and white print, over a picture of only
 * those places that need grey or colour.
 */
export const develop = async (
  flat: FlatPage,
  survey: Survey,
  look: Cleaning,
  dpi: number,
): Promise<Picture> => {
  const lighting = findLighting(survey);
  const drawEven = async (scale: number, kind: "colour" | "grey") => {
    const page = await flat.draw(scale, kind);
    evenOut(page, lighting);
    return page;
  };
  const grey = await drawEven(1, "grey");
  const { ink, softness } = measureInk(grey, survey);
  const isBlurred = !survey.isScan || flat.enlargement > 1;

  const inTones = async (hasColour: boolean, isKept?: Plane) => {
    const scale = Math.min(1, DPI.toned / dpi);
    const page = await (hasColour
      ? drawEven(scale, "colour")
      : rescale(grey, scale));
    if (isBlurred) await sharpen(page, SHARPENING.toned);
    deepen(page, ink, survey, lighting);
    if (isKept) keepOnly(page, isKept);
    return toJpeg(
      page,
      (JPEG.bytesASquareInch * flat.width * flat.height) / dpi ** 2,
    );
  };
  const asPrint = async (isToned: Plane, tones: "halftone" | "blank") => {
    if (isBlurred) await sharpen(grey, SHARPENING.bilevel);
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
  if (tonedShare > MOSTLY_TONED || isCoarse(flat, survey))
    return inTones(hasColour);
  if (tonedShare === 0) return encodeBilevel(await asPrint(isToned, "blank"));
  const under = await inTones(hasColour, isToned);
  return { ...under, print: await encodeFax(await asPrint(isToned, "blank")) };
};
