import type { PageInk } from "@right-click/common/page/ink";
import type { TextLayer } from "@right-click/common/page/mergeText";
import type { Matrix } from "transformation-matrix";
import type { Format } from "@/documents/format";
import type { Raster } from "@/pixels/raster";

export type Size = { width: number; height: number };

/** An uploaded file. `bytes` should be shared memory, as every task gets it. */
export type Source = { bytes: Uint8Array; password?: string };

/** With what is learnt once from the whole file. `hasMasks` errs towards true. */
export type InspectedSource = Source & {
  /** Of one reading, which loads each page once. */
  id: string;
  format: Format;
  hasMasks: boolean;
};

/** The part of a page that only OCR can read. */
export type Picture = {
  raster: Raster;
  /** From the raster's pixels to the page's units. */
  toPage: Matrix;
};

/** A page before OCR, measured as a viewer shows it. */
export type SourcePage = Size & {
  layer?: TextLayer;
  /** What a PDF draws as paths and images. */
  ink?: PageInk;
  picture?: Picture;
};

/** A picture with more pixels than this costs memory and reads no better. */
export const AMPLE_PIXELS = 24_000_000;
/** A long screenshot's text is as small as a short one's, so it keeps its width. */
const MIN_SHRUNK_SIDE = 2000;

/** By how much to scale a picture before reading it: 1 unless it is huge. */
export const shrinkFactor = ({ width, height }: Size) =>
  Math.min(
    1,
    Math.max(
      Math.sqrt(AMPLE_PIXELS / (width * height)),
      MIN_SHRUNK_SIDE / Math.min(width, height),
    ),
  );
