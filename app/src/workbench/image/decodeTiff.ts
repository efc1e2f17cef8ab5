import UTIF from "utif2";

import type { Bytes } from "../bytes";
import { orient, toOrientation } from "./orient";

export const decodeTiffPages = async function* (bytes: Bytes) {
  const { buffer } = bytes;
  for (const page of UTIF.decode(buffer)) {
    UTIF.decodeImage(buffer, page);
    const rgba = new Uint8ClampedArray(UTIF.toRGBA8(page));
    const stored = await createImageBitmap(
      new ImageData(rgba, page.width, page.height),
    );
    yield orient(stored, toOrientation((page.t274 as number[])?.[0]));
  }
};
