import type { PageLayout } from "@right-click/common/page/layout";

import type { Bytes } from "../bytes";
import type { Size } from "../image/geometry";

/** An open PDF or image. Its pages count from 1. */
export type Pages = {
  pageCount: number;
  /** A page on white, in about this many pixels or fewer. */
  draw: (number: number, pixels: number) => Promise<OffscreenCanvas>;
  /** Some pages as a file of their own, or null where that cannot be done. */
  cut: (numbers: number[]) => Promise<Bytes | null>;
  /** Marks, in the reading of a drawn page, the words that the file holds as text. */
  markOwnText: (layout: PageLayout) => Promise<PageLayout>;
};

export const scaleFor = ({ width, height }: Size, pixels: number) =>
  Math.sqrt(pixels / (width * height));
