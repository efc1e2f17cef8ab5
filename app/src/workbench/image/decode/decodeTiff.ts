import UTIF, { type IFD } from "utif2";

import type { Bytes } from "../../bytes";
import { orient } from "../orient";
import { checkSize } from "./checkSize";
import { fromPixels } from "./fromPixels";
import { readTiffPixels, valueOf, valuesOf } from "./tiffPixels";

const REDUCED_COPY = 1;

const decodePage = async (file: ArrayBuffer, page: IFD) => {
  checkSize({ width: valueOf(page, "width"), height: valueOf(page, "height") });
  const profile = valuesOf(page, "iccProfile");
  const stored = await fromPixels(
    // UTIF leaves the samples on the page it is given, so it gets a copy.
    readTiffPixels(file, { ...page }),
    profile && new Uint8Array(profile),
  );
  const orientation = valueOf(page, "orientation");
  return orientation === 1 ? stored : orient(stored, orientation);
};

export const listTiffPages = ({ buffer }: Bytes) =>
  UTIF.decode(buffer)
    .filter((page) => !(valueOf(page, "subfileType", 0) & REDUCED_COPY))
    .map((page) => () => decodePage(buffer, page));
