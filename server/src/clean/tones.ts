import { quantile } from "@right-click/common/layout/lists";
import {
  dilate,
  erode,
  type Plane,
  planeOf,
} from "@right-click/common/scan/plane";
import clamp from "lodash/clamp.js";
import type { Lighting } from "@/clean/lighting";
import { greyOf, stretchedRows, toImage } from "@/clean/pixels";
import type { Survey } from "@/clean/survey";
import type { Raster } from "@/pixels/raster";

/** As shares of the paper's light: what is lighter is its grain, or print on its other side. */
const WHITE_POINT = 0.93;
const ARTWORK_WHITE_POINT = 0.98;
/** Print is darkened until most of it is this near to black. */
const PRINT_BLACKNESS = 0.85;
const HIGHEST_BLACK_POINT = 0.45;
/** Pictures are darkened by less, or their shadows would close. */
const ARTWORK_BLACKENING = 0.3;
/**
 * In black and white, a mark's edge lies this far from the paper towards its
 * darkest ink. A bold stroke's lies halfway. A thin one never gets as dark, and
 * would lose its hairlines there.
 */
const edgeShareOf = (ink: number) => clamp(0.7 - 0.9 * ink, 0.3, 0.7);
/** As a share of the paper's light: pencil is darker than this, and a crease is not. */
export const FAINTEST_MARK = 0.82;
/** As a share of the paper's light: what is lighter is only noise. */
const GRAIN = 0.9;
/** In pixels of the flat page, which are a little finer than the photo's. */
const BLUR_RADIUS = 1.3;

const clamped = ({ data }: Raster) =>
  new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);

/** Divides out the light, in place, so that paper is 255 all over. Blanked places become paper. */
export const evenOut = (page: Raster, { paper, isBlanked }: Lighting) => {
  const { width, height, channels } = page;
  const data = clamped(page);
  const [red, green, blue] = paper.map(({ data }) => data);
  for (let channel = 0; channel < channels; channel++) {
    const lightAt = (at: number) =>
      channels === 1
        ? greyOf(red[at], green[at], blue[at])
        : paper[channel].data[at];
    const gainRow = stretchedRows(
      planeOf(isBlanked, (at) =>
        isBlanked.data[at] ? 255 : 255 / (1 + lightAt(at)),
      ),
      page,
    );
    for (let y = 0, at = channel; y < height; y++) {
      const gains = gainRow(y);
      for (let x = 0; x < width; x++, at += channels)
        data[at] = ((data[at] + 1) * gains[x] + 0.5) | 0;
    }
  }
};

/**
 * For each pixel of the survey: the darkest ink near it, as a share of the
 * paper's light, and how many of the page's pixels that ink takes to fade.
 */
export const measureInk = (
  { width, height, data }: Raster,
  { small, textHeight }: Survey,
) => {
  const darkest = planeOf(small, () => 255);
  const steepest = planeOf(small, () => 1);
  const columns = new Int32Array(width).map(
    (_, x) => (x * small.width) / width,
  );
  for (let y = 1; y < height - 1; y++) {
    const row = Math.floor((y * small.height) / height) * small.width;
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      if (data[at] > 255 * WHITE_POINT) continue;
      const cell = row + columns[x];
      const change = Math.max(
        Math.abs(data[at + 1] - data[at - 1]),
        Math.abs(data[at + width] - data[at - width]),
      );
      if (data[at] < darkest.data[cell]) darkest.data[cell] = data[at];
      if (change > steepest.data[cell]) steepest.data[cell] = change;
    }
  }
  const reach = Math.max(1, Math.round(textHeight / 5));
  const [near, steep] = [
    erode(darkest, reach).data,
    dilate(steepest, reach).data,
  ];
  return {
    ink: planeOf(small, (at) => near[at] / 255),
    softness: planeOf(small, (at) => (2 * (255 - near[at])) / steep[at]),
  };
};

/** Makes the paper of an evened page white and its print dark, in place. */
export const deepen = (
  page: Raster,
  ink: Plane,
  { isText }: Survey,
  { isArtwork }: Lighting,
) => {
  const { width, height, channels, data } = page;
  const print = quantile(
    ink.data.filter((_, at) => isText.data[at]),
    0.5,
  );
  const black = Math.min(HIGHEST_BLACK_POINT, print * PRINT_BLACKNESS);
  const curve = (low: number, high: number) =>
    new Uint8ClampedArray(256).map(
      (_, value) => (value - 255 * low) / (high - low),
    );
  const [ofPrint, ofArtwork] = [
    curve(black, WHITE_POINT),
    curve(black * ARTWORK_BLACKENING, ARTWORK_WHITE_POINT),
  ];
  const artworkRow = stretchedRows(isArtwork, page);
  for (let y = 0, at = 0; y < height; y++) {
    const artwork = artworkRow(y);
    for (let x = 0; x < width; x++)
      for (let channel = 0; channel < channels; channel++, at++) {
        const value = ofPrint[data[at]];
        data[at] = value + (ofArtwork[data[at]] - value) * artwork[x];
      }
  }
};

/** Undoes, in place, the blur that fades hairlines and clogs small letters. Blank paper keeps its calm. */
export const sharpen = async (page: Raster, amount: number) => {
  const blurred = await toImage(page)
    .blur({ sigma: BLUR_RADIUS, minAmplitude: 0.1 })
    .raw()
    .toBuffer();
  const data = clamped(page);
  for (let at = 0; at < data.length; at++)
    if (data[at] < 255 * GRAIN)
      data[at] += (amount * (data[at] - blurred[at])) | 0;
};

/** For each pixel of the survey, the grey that parts ink from paper. */
export const inkEdges = (ink: Plane) =>
  planeOf(ink, (at) =>
    ink.data[at] > FAINTEST_MARK
      ? 128
      : 255 * (1 - edgeShareOf(ink.data[at]) * (1 - ink.data[at])),
  );

/** Steps that spread a halftone's dots evenly (Roberts, 2018). */
const [DOT_ACROSS, DOT_DOWN] = [0.7548776662, 0.569840291];

/**
 * Shifts the greys of an evened page, in place, so that mid-grey parts ink from
 * paper. Where `isToned`, it gives a halftone, or else nothing but paper.
 */
export const centreOnEdges = (
  page: Raster,
  edges: Plane,
  isToned: Plane,
  tones: "halftone" | "blank",
) => {
  const { width, height, data } = page;
  const [edgeRow, tonedRow] = [edges, isToned].map((plane) =>
    stretchedRows(plane, page),
  );
  const shifted = clamped(page);
  for (let y = 0, at = 0; y < height; y++) {
    const [edge, toned] = [edgeRow(y), tonedRow(y)];
    for (let x = 0; x < width; x++, at++) {
      if (toned[x] < 0.5) shifted[at] = data[at] - (edge[x] | 0) + 128;
      else if (tones === "blank") data[at] = 255;
      else
        data[at] =
          data[at] > 255 * FAINTEST_MARK * ((x * DOT_ACROSS + y * DOT_DOWN) % 1)
            ? 255
            : 0;
    }
  }
};

/** Whitens, in place, all that is not `isKept`. */
export const keepOnly = (page: Raster, isKept: Plane) => {
  const { width, height, channels, data } = page;
  const keptRow = stretchedRows(isKept, page);
  for (let y = 0, at = 0; y < height; y++) {
    const kept = keptRow(y);
    for (let x = 0; x < width; x++)
      for (let channel = 0; channel < channels; channel++, at++)
        if (kept[x] < 0.25) data[at] = 255;
  }
};
