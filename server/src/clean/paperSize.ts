import type { Paper } from "@right-click/common/api/ocr";
import type { Size } from "@/documents/source";

/** In points, upright. */
const PAPERS: Record<Paper, [number, number]> = {
  a4: [595.28, 841.89],
  letter: [612, 792],
};
/** A sheet whose shape covers this much of the page is office paper. */
const LEAST_COVER = 0.78;
/** A till's roll is 80 mm wide. */
const RECEIPT = { width: 227, leastLength: 2 };

/** A page in points, and the size of the sheet in its middle. */
export type Placing = { page: Size; sheet: Size };

/** Gives sheets of like shape one size of page. Any other keeps its shape. `slack` is how many times wider or higher the sheet may really be. */
export const placeOnPaper = (
  { width, height }: Size,
  paper: Paper,
  slack: Size,
): Placing => {
  const [short, long] = PAPERS[paper];
  const isWide = width * slack.width > height * slack.height;
  const page = isWide
    ? { width: long, height: short }
    : { width: short, height: long };
  const [across, down] = [page.width / width, page.height / height];
  const fit = Math.min(across, down);
  const sheet = {
    width: width * Math.min(across, fit * slack.width),
    height: height * Math.min(down, fit * slack.height),
  };
  if ((sheet.width * sheet.height) / (short * long) > LEAST_COVER)
    return { page, sheet };
  const scale =
    height / width > RECEIPT.leastLength ? RECEIPT.width / width : fit;
  const own = { width: width * scale, height: height * scale };
  return { page: own, sheet: own };
};
