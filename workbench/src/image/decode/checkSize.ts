import { WorkbenchError } from "../../errors";
import type { Size } from "../geometry";

/** The largest phone cameras. More would take the page's memory with it. */
const MAX_PIXELS = 200_000_000;

export const checkSize = ({ width, height }: Size) => {
  if (width * height > MAX_PIXELS) {
    throw new WorkbenchError("imageTooLarge", { width, height });
  }
};
