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
  /** The text that a page holds, laid out with no OCR. */
  ownText: (number: number) => Promise<PageLayout>;
  /** The reading of a drawn page, with the exact text that the page holds. */
  withOwnText: (read: PageLayout) => Promise<PageLayout>;
};

export const scaleFor = ({ width, height }: Size, pixels: number) =>
  Math.sqrt(pixels / (width * height));
