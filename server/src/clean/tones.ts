import { quantile } from "@right-click/common/layout/lists";
import {
  dilate,
  erode,
  type Plane,
  planeOf,
  quantileWhere,
} from "@right-click/common/scan/plane";
import clamp from "lodash/clamp.js";
import memoize from "lodash/memoize.js";
import type { Lighting } from "@/clean/lighting";
import { stretchedRows, stretchPlane, toImage } from "@/clean/pixels";
import type { Survey } from "@/clean/survey";
import type { Raster } from "@/pixels/raster";

/** As shares of the paper's light: what is lighter is its grain, or print on its other side. */
const WHITE_POINT = 0.9;
const ARTWORK_WHITE_POINT = 0.98;
/** Among print, greys up to this are kept, if the grain allows. */
const LIGHTEST_HAIRLINE = 0.98;
/** Print is darkened until its darkest is black, if that is no paler than this. */
const HIGHEST_BLACK_POINT = 0.55;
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
const SHARPENING = 5;

const clamped = ({ data }: Raster) =>
  new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);

/** Divides out the light, in place, so that paper is 255 all over. Blanked places become paper. */
export const evenOut = (
  page: Raster,
  { paper, grey, isBlanked }: Lighting,
  creases?: Plane,
) => {
  const { width, height, channels, data } = page;
  for (const [channel, light] of (channels === 1 ? [grey] : paper).entries()) {
    let gain = planeOf(light, (at) =>
      isBlanked.data[at] ? 512 : 255 / (1 + light.data[at]),
    );
    if (creases) {
      gain = stretchPlane(gain, creases);
      for (let at = 0; at < gain.data.length; at++)
        gain.data[at] /= creases.data[at];
    }
    const gainRow = stretchedRows(gain, page);
    for (let y = 0, at = channel; y < height; y++) {
      const gains = gainRow(y);
      for (let x = 0; x < width; x++, at += channels) {
        const value = ((data[at] + 1) * gains[x] + 0.5) | 0;
        // Holds it to 255 without a branch, which grain would make a guess each time.
        data[at] = value | ((255 - value) >> 31);
      }
    }
  }
};

/**
 * For each pixel of the survey: the darkest ink near it, as a share of the
 * paper's light, and how many of the page's pixels that ink takes to fade.
 */
export const measureInk = (
  { width, height, data }: Raster,
  { small, textHeight, isText }: Survey,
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
    usualInk: quantileWhere(near, 0.5, (at) => isText.data[at]) / 255,
    ink: planeOf(small, (at) => near[at] / 255),
    softness: planeOf(small, (at) => (2 * (255 - near[at])) / steep[at]),
  };
};

/** As a share of white: how far a pixel of blank paper usually lies from one nearby. */
export const measureGrain = ({ data }: Raster) => {
  const changes: number[] = [];
  for (let at = 3; at < data.length; at += 101)
    changes.push(Math.abs(data[at] - data[at - 3]));
  return quantile(changes, 0.6) / 255;
};

/** A table of what each grey becomes. */
const toneCurve = (black: number, white: number) =>
  new Uint8ClampedArray(256).map(
    (_, grey) => (grey - 255 * black) / (white - black),
  );

const ALL_WHITE = new Uint8ClampedArray(256).fill(255);

/** For each pixel of the survey, the curve that makes its paper white and its print dark. */
export const findCurves = (
  { ink, usualInk }: ReturnType<typeof measureInk>,
  grain: number,
  { isText, textHeight }: Survey,
  { isArtwork }: Lighting,
) => {
  const blackOf = (print: number) => Math.min(HIGHEST_BLACK_POINT, print);
  const usual = blackOf(usualInk);
  const ofArtwork = toneCurve(usual * ARTWORK_BLACKENING, ARTWORK_WHITE_POINT);
  const ofMarks = toneCurve(usual, WHITE_POINT);
  const white = Math.max(WHITE_POINT, LIGHTEST_HAIRLINE - 2 * grain);
  const ofPrint = memoize((percent: number) =>
    toneCurve(blackOf(percent / 100), white),
  );
  // Glare pales print, so its black is judged place by place.
  const darkest = erode(ink, Math.round(textHeight / 2)).data;
  const isNearText = dilate(isText, 1).data;
  return (at: number) => {
    if (isArtwork.data[at]) return ofArtwork;
    return isNearText[at] ? ofPrint(Math.round(100 * darkest[at])) : ofMarks;
  };
};

/** Puts an evened page through its curves, in place. What is not kept becomes white. */
export const deepen = (
  { width, height, channels, data }: Raster,
  curveAt: ReturnType<typeof findCurves>,
  isKept: Plane,
) => {
  const stride = width * channels;
  const xOf = (column: number) =>
    channels * Math.round((column * width) / isKept.width);
  const yOf = (row: number) =>
    stride * Math.round((row * height) / isKept.height);
  for (let row = 0, cell = 0; row < isKept.height; row++) {
    const [top, bottom] = [yOf(row), yOf(row + 1)];
    for (let column = 0; column < isKept.width; column++, cell++) {
      const curve = isKept.data[cell] ? curveAt(cell) : ALL_WHITE;
      const left = xOf(column);
      const right = xOf(column + 1);
      for (let line = top; line < bottom; line += stride)
        for (let at = line + left; at < line + right; at++)
          data[at] = curve[data[at]];
    }
  }
};

/** Undoes, in place, the blur that fades hairlines and clogs small letters. Blank paper keeps its calm. */
export const sharpen = async (page: Raster) => {
  const blurred = await toImage(page)
    .blur({ sigma: BLUR_RADIUS, minAmplitude: 0.1 })
    .raw()
    .toBuffer();
  const data = clamped(page);
  for (let at = 0; at < data.length; at++)
    if (data[at] < 255 * GRAIN)
      data[at] += (SHARPENING * (data[at] - blurred[at])) | 0;
};

/** Three across and five down. It sharpens mostly downwards, since the thinnest strokes of type are level. */
const HAIRLINE_KERNEL = [
  0, -0.09, 0, 0, -0.16, 0, -0.2, 1.9, -0.2, 0, -0.16, 0, 0, -0.09, 0,
];

export const stressHairlines = async (page: Raster): Promise<Raster> => {
  const data = await toImage(page)
    .convolve({ width: 3, height: 5, kernel: HAIRLINE_KERNEL, scale: 1 })
    .raw()
    .toBuffer();
  return { ...page, data };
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
