import UTIF from "utif2";

import type { Bytes } from "../../bytes";
import { orient } from "../orient";
import { checkSize } from "./checkSize";
import { fromPixels } from "./fromPixels";
import { readTiffPixels, valueOf, valuesOf } from "./tiffPixels";

const REDUCED_COPY = 1;

export const decodeTiffPages = async function* ({ buffer }: Bytes) {
  for (const page of UTIF.decode(buffer)) {
    if (valueOf(page, "subfileType", 0) & REDUCED_COPY) continue;
    checkSize({
      width: valueOf(page, "width"),
      height: valueOf(page, "height"),
    });
    const profile = valuesOf(page, "iccProfile");
    const stored = await fromPixels(
      readTiffPixels(buffer, page),
      profile && new Uint8Array(profile),
    );
    const orientation = valueOf(page, "orientation");
    // Otherwise a long scan would hold every page in memory.
    page.data = new Uint8Array();
    yield orientation === 1 ? stored : orient(stored, orientation);
  }
};
